import type { accountApi } from "@windowsill/shared/account";
import type { Parsed } from "@windowsill/shared/endpoint";
import { and, desc, eq, ne, type SQL } from "drizzle-orm";
import type { Db } from "../db/database";
import { missingIds } from "../db/missingIds";
import { prepared, type Slots } from "../db/prepared";
import { sessions, users } from "../db/schema/accounts";
import { takeTurn } from "../db/takeTurn";
import { hashToken, randomToken } from "../lib/tokens";
import type { Visit } from "./visit";

const findSessions = prepared((db, { userId }: Slots<{ userId: string }>) =>
  db
    .select({ id: sessions.id, deviceName: sessions.deviceName, createdAt: sessions.createdAt })
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(desc(sessions.createdAt)),
);

/** The id of the account with this address, which is made if it is new. */
export async function accountFor(db: Db, email: string, now: Date): Promise<string> {
  const [user] = await db
    .insert(users)
    .values({ email, createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  if (!user) throw new Error("An upsert returned no row");
  return user.id;
}

export async function startSession(
  db: Db,
  userId: string,
  now: Date,
  deviceName?: string,
): Promise<{ token: string }> {
  const token = randomToken();
  await db
    .insert(sessions)
    .values({ userId, tokenHash: hashToken(token), deviceName, createdAt: now });
  return { token };
}

export async function listSessions({
  deps,
  userId,
  sessionId,
}: Visit): Promise<Parsed<typeof accountApi.devices, "response">> {
  const rows = await findSessions(deps.db, { userId });
  return {
    sessions: rows.map((row) => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
      current: row.id === sessionId,
    })),
  };
}

async function endSessions({ deps, userId }: Visit, which: SQL): Promise<void> {
  const ended = await deps.db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), which))
    .returning({ id: sessions.id });
  // One signal each, since a signal must stay small however many devices there were.
  for (const { id } of ended) deps.events.publish({ to: [userId], endedSessions: [id] });
}

export function signOut(visit: Visit): Promise<void> {
  return endSessions(visit, eq(sessions.id, visit.sessionId));
}

export function signOutElsewhere(visit: Visit): Promise<void> {
  return endSessions(visit, ne(sessions.id, visit.sessionId));
}

/** The token leaves any earlier sign-in, so that a phone gets only its present owner's alerts. */
export function setPushToken({ deps, sessionId }: Visit, pushToken: string): Promise<void> {
  return deps.transaction(async (tx) => {
    await takeTurn(tx, `push ${pushToken}`);
    await tx.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, pushToken));
    await tx.update(sessions).set({ pushToken }).where(eq(sessions.id, sessionId));
  });
}

export function endedAmong(db: Db, sessionIds: string[]): Promise<string[]> {
  return missingIds(db, sessionIds, [sessions.id]);
}
