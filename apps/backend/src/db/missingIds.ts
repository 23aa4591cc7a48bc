import { and, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Db } from "./database";

/** Those of `ids` that are in none of the columns. */
export async function missingIds(db: Db, ids: string[], columns: PgColumn[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const absent = columns.map(
    (column) => sql`not exists (select from ${column.table} where ${column} = given.id)`,
  );
  const rows = await db
    .select({ id: sql<string>`given.id` })
    .from(sql`unnest(${sql.param(ids)}::uuid[]) as given (id)`)
    .where(and(...absent));
  return rows.map(({ id }) => id);
}
