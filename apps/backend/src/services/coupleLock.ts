import { eq } from "drizzle-orm";
import type { Db } from "../db/database";
import { prepared, type Slots } from "../db/prepared";
import { type Couple, couples } from "../db/schema/worlds";
import { Refusal } from "../lib/refusal";

const selectLocked = prepared((db, { id }: Slots<{ id: string }>) =>
  db.select().from(couples).where(eq(couples.id, id)).for("no key update"),
);

/**
 * Makes changes to one world take turns. It is a statement of its own, since other tables read in
 * the same statement would be seen as they were before the wait.
 */
export async function lockCouple(tx: Db, id: string): Promise<Couple> {
  const [couple] = await selectLocked(tx, { id });
  if (!couple) throw new Refusal("not_found");
  return couple;
}
