import { randomUUID } from "node:crypto";
import { migrateDatabase } from "@windowsill/backend/db/migrate";
import { createDatabase, dropDatabase, urlOfDatabase } from "../../dev/server/database";

// Migrated once, then copied by every test file that needs a database.
export default async function setup(project) {
  const name = `windowsill_template_${randomUUID().slice(0, 8)}`;
  await createDatabase(name).catch((problem) => {
    console.error(problem.message);
    process.exit(1);
  });
  await migrateDatabase(urlOfDatabase(name));
  project.provide("templateDatabase", name);
  return () => dropDatabase(name);
}
