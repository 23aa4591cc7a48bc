import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { cpSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { migrateDatabase } from "@windowsill/backend/db/migrate";
import postgres from "postgres";
import { createDatabase, dropDatabase, urlOfDatabase } from "../dev/server/database";

const backend = path.join(import.meta.dirname, "../apps/backend");
const migrations = path.join(backend, "drizzle");

test("The migrations match the schema", (t) => {
  // On a copy, so that a missing migration isn't written into the checkout.
  const cwd = mkdtempSync(path.join(tmpdir(), "windowsill-migrations-"));
  t.after(() => rmSync(cwd, { recursive: true }));
  cpSync(migrations, path.join(cwd, "drizzle"), { recursive: true });
  symlinkSync(path.join(backend, "src"), path.join(cwd, "src"));

  const args = ["generate", "--config", path.join(backend, "drizzle.config.ts")];
  assert.match(
    execFileSync("drizzle-kit", args, { cwd, encoding: "utf8" }),
    /No schema changes/,
    "The schema has changed. Run: npm run db:generate -w apps/backend",
  );
});

test("Migrating twice applies each migration once", async (t) => {
  const name = `windowsill_migrations_${randomUUID().slice(0, 8)}`;
  const url = urlOfDatabase(name);
  await createDatabase(name);
  t.after(() => dropDatabase(name));

  await migrateDatabase(url);
  await migrateDatabase(url);

  const sql = postgres(url);
  const applied = await sql`select id from drizzle.__drizzle_migrations`.finally(sql.end);
  const written = readdirSync(migrations).filter((file) => file.endsWith(".sql"));
  assert.equal(applied.length, written.length);
});
