import { and, eq } from "drizzle-orm";
import { prepared, preparedInsert, type Slots } from "../db/prepared";
import { receipts } from "../db/schema/accounts";
import { isDuplicate } from "../lib/failures";
import { Refusal } from "../lib/refusal";
import { activeWorld } from "./access";
import { type Change, changeActiveWorld } from "./change";
import type { Visit, World } from "./visit";

/** What the outbox says about a send. */
export interface Envelope {
  key: string | undefined;
  waitedSeconds: number;
  /** The world for which it was queued. */
  coupleId: string | undefined;
}

export interface Send extends Visit {
  envelope: Envelope;
}

/** The change that a send makes. */
export type Delivery = Change & Pick<Send, "envelope">;

type ReceiptKey = { userId: string; key: string };

const insertReceipt = preparedInsert(receipts, ["userId", "key", "result", "createdAt"]);

const findReceipt = prepared((db, { userId, key }: Slots<ReceiptKey>) =>
  db
    .select({ result: receipts.result })
    .from(receipts)
    .where(and(eq(receipts.userId, userId), eq(receipts.key, key))),
);

/** The active world, provided that it is the one for which the send was queued. */
export function destinationOf(send: Send): World {
  const { coupleId } = send.envelope;
  if (coupleId && coupleId !== send.world?.id) throw new Refusal("world_changed");
  return activeWorld(send);
}

/**
 * Applies a send to the active world, at most once per idempotency key. A repeat gets the first
 * result back. A result that holds answers must not be kept: pass `reread` to read it afresh.
 */
export async function receive<T>(
  send: Send,
  work: (delivery: Delivery) => Promise<T>,
  reread?: () => Promise<T>,
): Promise<T> {
  const { userId, now, envelope } = send;
  const { key } = envelope;
  destinationOf(send);
  try {
    return await changeActiveWorld(send, async (change) => {
      const outcome = await work({ ...change, envelope });
      const result = reread ? null : (outcome ?? null);
      if (key) await insertReceipt(change.tx, { userId, key, result, createdAt: now });
      return outcome;
    });
  } catch (error) {
    // Repeats are rare, so they are found out by rolling back and not by a look-up on every send.
    if (!key || !(isDuplicate(error) || error instanceof Refusal)) throw error;
    const [receipt] = await findReceipt(send.deps.db, { userId, key });
    if (!receipt) throw error;
    return reread ? reread() : (receipt.result as T);
  }
}
