import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import type { Db } from "../db/database";
import { prepared, preparedInsert, type Slots } from "../db/prepared";
import { dates, keepsakeEntries } from "../db/schema/keepsake";

/** Files something in the keepsake. */
export const remember = preparedInsert(keepsakeEntries, ["coupleId", "kind", "refId", "day"]);

export const forget = prepared((db, { refId }: Slots<{ refId: string }>) =>
  db.delete(keepsakeEntries).where(eq(keepsakeEntries.refId, refId)),
);

export async function rememberMilestone(
  tx: Db,
  coupleId: string,
  title: string,
  day: string,
): Promise<void> {
  const id = randomUUID();
  await tx
    .insert(dates)
    .values({ id, coupleId, kind: "milestone", title, date: day, yearly: false });
  await remember(tx, { coupleId, kind: "milestone", refId: id, day });
}
