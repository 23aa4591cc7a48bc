import { and, eq, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { users } from "../db/schema/accounts";
import { members } from "../db/schema/worlds";

/** Makes one person's changes of world take turns, and gives the couple that they are in. */
export async function lockMembership(tx: Db, userId: string): Promise<string | undefined> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update");
  const [member] = await tx
    .select({ coupleId: members.coupleId })
    .from(members)
    .where(and(eq(members.userId, userId), sql`${members.current}`));
  return member?.coupleId;
}

export async function memberIdsOf(tx: Db, coupleId: string): Promise<string[]> {
  const rows = await tx
    .select({ userId: members.userId })
    .from(members)
    .where(eq(members.coupleId, coupleId));
  return rows.map(({ userId }) => userId);
}
