import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt } from "drizzle-orm";
import type { Db } from "../db/database";
import { oneTimeSecrets } from "../db/schema/accounts";
import { hashToken } from "../lib/tokens";

export const SECRET_MINUTES = 10;

export async function keepSecret(db: Db, secret: string, now: Date): Promise<void> {
  const expiresAt = addMinutes(now, SECRET_MINUTES);
  await db
    .insert(oneTimeSecrets)
    .values({ hash: hashToken(secret), expiresAt })
    .onConflictDoUpdate({ target: oneTimeSecrets.hash, set: { expiresAt } });
}

/** True once for a secret that was kept and has not expired. */
export async function redeemSecret(db: Db, secret: string, now: Date): Promise<boolean> {
  const redeemed = await db
    .delete(oneTimeSecrets)
    .where(and(eq(oneTimeSecrets.hash, hashToken(secret)), gt(oneTimeSecrets.expiresAt, now)))
    .returning();
  return redeemed.length > 0;
}
