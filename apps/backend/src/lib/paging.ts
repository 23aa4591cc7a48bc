import type { z } from "zod";
import { Refusal } from "./refusal";

const SEPARATOR = "_";

/** A cursor is the sort key of the last row of the page before. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | null {
  if (cursor === undefined) return null;
  const parsed = key.safeParse(cursor.split(SEPARATOR));
  if (!parsed.success) throw new Refusal("bad_input", "That cursor didn’t come from this list.");
  return parsed.data;
}

/** Takes up to `size + 1` rows: the extra one only shows that there is another page. */
export function cutPage<Row>(
  rows: Row[],
  size: number,
  keyOf: (row: Row) => (string | number)[],
): { page: Row[]; nextCursor: string | null } {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { page: rows.slice(0, size), nextCursor: last ? keyOf(last).join(SEPARATOR) : null };
}
