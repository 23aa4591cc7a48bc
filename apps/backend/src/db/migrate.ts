import { fileURLToPath } from "node:url";
import { drizzle } from "drizzle-orm/postgres-js";
import { migrate } from "drizzle-orm/postgres-js/migrator";
import postgres from "postgres";

const CHECKOUT_FOLDER = new URL("../../drizzle", import.meta.url);

/** Brings the schema up to date. Processes that start together take turns. */
export async function migrateDatabase(url: string, folder: URL = CHECKOUT_FOLDER): Promise<void> {
  const client = postgres(url, { max: 1, max_lifetime: null, onnotice: () => {} });
  try {
    await client`select pg_advisory_lock(hashtext('windowsill migrations'))`;
    await migrate(drizzle(client), { migrationsFolder: fileURLToPath(folder) });
  } finally {
    await client.end();
  }
}
