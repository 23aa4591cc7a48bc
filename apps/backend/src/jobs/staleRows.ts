import { subMinutes } from "date-fns/subMinutes";
import { lt, type SQL, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Db } from "../db/database";
import { oneTimeSecrets, receipts, throttles } from "../db/schema/accounts";
import type { Dependencies } from "../dependencies";
import { DAY_MS } from "../domain/days";
import { LONGEST_THROTTLE_MINUTES } from "../services/throttles";

const RECEIPT_DAYS = 90;
const BATCH = 5000;

async function deleteInBatches(db: Db, table: PgTable, stale: SQL): Promise<void> {
  const batch = sql`ctid = any(array(select ctid from ${table} where ${stale} limit ${BATCH}))`;
  const deleted = await db
    .delete(table)
    .where(sql`${batch} and ${stale}`)
    .returning({ one: sql`1` });
  if (deleted.length === BATCH) return deleteInBatches(db, table, stale);
}

export async function clearStaleRows({ db, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  const oldestThrottle = subMinutes(now, LONGEST_THROTTLE_MINUTES);
  const oldestReceipt = new Date(+now - RECEIPT_DAYS * DAY_MS);
  await deleteInBatches(db, oneTimeSecrets, lt(oneTimeSecrets.expiresAt, now));
  await deleteInBatches(db, throttles, lt(throttles.startedAt, oldestThrottle));
  await deleteInBatches(db, receipts, lt(receipts.createdAt, oldestReceipt));
}
