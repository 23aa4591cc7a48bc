import { sql } from "drizzle-orm";
import type { Db } from "./database";

/** Makes transactions that give the same name take turns, where there is no row to lock. */
export async function takeTurn(tx: Db, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
