import { fileURLToPath } from "node:url";
import { drizzle } from "drizzle-orm/postgres-js";
import { migrate } from "drizzle-orm/postgres-js/migrator";
import { Logger, runMigrations } from "graphile-worker";
import postgres from "postgres";
import { installation } from "./schema/installation";

const CHECKOUT_FOLDER = new URL("../../drizzle", import.meta.url);

/** Brings our schema and the job queue's up to date. Processes that start together take turns. */
export async function migrateDatabase(url: string, folder: URL = CHECKOUT_FOLDER): Promise<void> {
  const client = postgres(url, {
    max: 1,
    max_lifetime: null,
    connect_timeout: 5,
    onnotice: () => {},
  });
  try {
    await client`select pg_advisory_lock(hashtext('windowsill migrations'))`;
    const db = drizzle(client, { casing: "snake_case" });
    await migrate(db, { migrationsFolder: fileURLToPath(folder) });
    await db.insert(installation).values({}).onConflictDoNothing();
    await runMigrations({ connectionString: url, logger: new Logger(() => () => {}) });
  } finally {
    await client.end();
  }
}
