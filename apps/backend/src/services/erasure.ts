import { and, eq, inArray, ne, notExists, or } from "drizzle-orm";
import type { Db } from "../db/database";
import { sessions, users } from "../db/schema/accounts";
import { doodles, moments, notes, photos } from "../db/schema/gifts";
import { keepsakeEntries as entries } from "../db/schema/keepsake";
import { couples, members } from "../db/schema/worlds";
import { describeFailure } from "../lib/failures";
import type { Signal } from "../ports/events";
import { lockCouple } from "./coupleLock";
import { removeFiles } from "./files";
import { closeWorld } from "./leaving";
import { lockMembership, memberIdsOf } from "./membership";
import type { Visit } from "./visit";

/** What is left to do outside the database. */
interface Remains {
  fileIds: string[];
  signals: Signal[];
  appleRefreshToken: string | null | undefined;
}

/** Removes the entries that were this person's alone, and matches, which betray their answers. */
async function forgetEntriesOf(tx: Db, coupleId: string, userId: string): Promise<void> {
  const theirNotes = tx.select({ id: notes.id }).from(notes).where(eq(notes.userId, userId));
  const otherHalf = tx
    .select()
    .from(photos)
    .where(and(eq(photos.momentId, entries.refId), ne(photos.userId, userId)));
  const theirs = or(
    eq(entries.kind, "match"),
    inArray(entries.refId, theirNotes),
    and(eq(entries.kind, "photo"), notExists(otherHalf)),
  );
  await tx.delete(entries).where(and(eq(entries.coupleId, coupleId), theirs));
}

async function withdrawFromWorld(
  tx: Db,
  { userId, now }: Visit,
  coupleId: string,
): Promise<Signal> {
  await closeWorld(tx, await lockCouple(tx, coupleId), now);
  const to = (await memberIdsOf(tx, coupleId)).filter((id) => id !== userId);
  if (to.length > 0) await forgetEntriesOf(tx, coupleId, userId);
  return { to, event: { type: "world_ended", coupleId } };
}

async function eraseRows(tx: Db, visit: Visit): Promise<Remains> {
  const { userId } = visit;
  await lockMembership(tx, userId);
  const memberships = await tx
    .select()
    .from(members)
    .where(eq(members.userId, userId))
    .orderBy(members.coupleId);
  const coupleIds = memberships.map(({ coupleId }) => coupleId);
  const signals: Signal[] = [];
  for (const coupleId of coupleIds) signals.push(await withdrawFromWorld(tx, visit, coupleId));

  const idsIn = async (
    table: typeof doodles | typeof photos | typeof sessions,
  ): Promise<string[]> => {
    const rows = await tx.select({ id: table.id }).from(table).where(eq(table.userId, userId));
    return rows.map(({ id }) => id);
  };
  const fileIds = [...(await idsIn(doodles)), ...(await idsIn(photos))];
  signals.push({ to: [userId], endedSessions: await idsIn(sessions) });

  await tx.update(moments).set({ prompt: null }).where(eq(moments.startedBy, userId));
  const [user] = await tx.delete(users).where(eq(users.id, userId)).returning();
  const anyoneLeft = tx.select().from(members).where(eq(members.coupleId, couples.id));
  await tx.delete(couples).where(and(inArray(couples.id, coupleIds), notExists(anyoneLeft)));
  return { fileIds, signals, appleRefreshToken: user?.appleRefreshToken };
}

export async function eraseAccount(visit: Visit): Promise<void> {
  const { deps } = visit;
  const { fileIds, signals, appleRefreshToken } = await deps.transaction((tx) =>
    eraseRows(tx, visit),
  );
  for (const signal of signals) deps.events.publish(signal);
  await removeFiles(deps, fileIds);
  if (!appleRefreshToken) return;
  await deps.apple
    ?.revoke(appleRefreshToken)
    .catch((error: unknown) => deps.log.warn(describeFailure(error), "Apple token not revoked"));
}
