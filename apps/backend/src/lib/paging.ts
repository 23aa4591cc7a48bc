import { chosenDay, idSchema } from "@windowsill/shared/fields";
import { z } from "zod";
import { Refusal } from "./refusal";

const SEPARATOR = "_";

export const dayKey = z.tuple([chosenDay("The cursor")]);

/** The sort key of lists that are ordered by an instant, with the id to break ties. */
export const timeKey = z.tuple([z.iso.datetime().regex(/^[1-9]/), idSchema]);
export type TimeKey = { at: string; id: string };

const NO_ID = "00000000-0000-0000-0000-000000000000";
export const BEFORE_ALL: z.infer<typeof timeKey> = ["1000-01-01T00:00:00Z", NO_ID];
export const AFTER_ALL: z.infer<typeof timeKey> = ["9999-12-31T00:00:00Z", NO_ID];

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
