import { randomUUID } from "node:crypto";
import { limits } from "@windowsill/shared/limits";
import { and, count, eq } from "drizzle-orm";
import { prepared, preparedInsert, type Slots } from "../db/prepared";
import { nudges } from "../db/schema/gifts";
import { dayMade } from "../domain/calendar";
import { Refusal } from "../lib/refusal";
import { recordAction } from "./actions";
import { alertPartner, announce } from "./change";
import { leaveNotice } from "./notices";
import { receive, type Send } from "./sends";

const countSent = prepared(
  (db, { coupleId, userId, day }: Slots<{ coupleId: string; userId: string; day: string }>) =>
    db
      .select({ count: count() })
      .from(nudges)
      .where(and(eq(nudges.coupleId, coupleId), eq(nudges.userId, userId), eq(nudges.day, day))),
);

const insertNudge = preparedInsert(nudges, [
  "id",
  "coupleId",
  "userId",
  "day",
  "emoji",
  "createdAt",
]);

export function sendNudge(send: Send, emoji: string | null): Promise<{ id: string }> {
  return receive(send, async (delivery) => {
    const { tx, userId, now, envelope } = delivery;
    const couple = await delivery.couple;
    if (envelope.waitedSeconds > limits.nudgeQueueSeconds) throw new Refusal("nudge_stale");
    const sender = {
      coupleId: couple.id,
      userId,
      day: dayMade(couple, now, envelope.waitedSeconds),
    };
    const [sent] = await countSent(tx, sender);
    if (sent && sent.count >= limits.nudgesPerDay) throw new Refusal("nudge_limit");

    const id = randomUUID();
    await insertNudge(tx, { id, ...sender, emoji, createdAt: now });
    await leaveNotice(delivery, { kind: "nudge", id, detail: emoji });
    await recordAction(delivery, "nudge");
    announce(delivery, { type: "nudge_sent", nudgeId: id }, "partner only");
    alertPartner(delivery, "nudge", id, emoji);
    return { id };
  });
}
