import type { Db } from "../db/database";
import { sessions, users } from "../db/schema/accounts";
import { hashToken, randomToken } from "../lib/tokens";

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
