import { and, eq, inArray, isNotNull } from "drizzle-orm";
import type { Db } from "../db/database";
import { sessions } from "../db/schema/accounts";
import { moments } from "../db/schema/gifts";
import { rituals } from "../db/schema/rituals";
import { type Couple, couples, members, notices } from "../db/schema/worlds";
import { Refusal } from "../lib/refusal";
import { lockCouple } from "./coupleLock";
import { fillDueDays } from "./dueDays";
import { lockMembership, memberIdsOf } from "./membership";
import { storedAsOpen } from "./momentStore";
import type { Visit } from "./visit";

/** Closes a locked world. What is sealed now stays sealed, and the rest becomes read-only. */
export async function closeWorld(tx: Db, couple: Couple, now: Date): Promise<void> {
  const { id, status } = couple;
  if (status === "pending") await tx.delete(couples).where(eq(couples.id, id));
  if (status !== "active") return;

  await fillDueDays(tx, couple, now);
  await tx
    .update(couples)
    .set({ status: "dissolved", endedAt: now, inviteCode: null })
    .where(eq(couples.id, id));
  await tx.update(members).set({ current: false }).where(eq(members.coupleId, id));
  await tx
    .update(moments)
    .set({ state: "expired" })
    .where(and(eq(moments.coupleId, id), storedAsOpen));
  await tx
    .update(rituals)
    .set({ awaiting: null })
    .where(
      and(eq(rituals.coupleId, id), isNotNull(rituals.awaiting), eq(rituals.state, "revealed")),
    );
  await tx.delete(notices).where(eq(notices.coupleId, id));
  await tx
    .update(sessions)
    .set({ widgetTokenHash: null })
    .where(inArray(sessions.userId, await memberIdsOf(tx, id)));
}

export async function leaveWorld({ deps, userId, now }: Visit): Promise<void> {
  const { coupleId, to } = await deps.transaction(async (tx) => {
    const coupleId = await lockMembership(tx, userId);
    if (!coupleId) throw new Refusal("no_world");
    const couple = await lockCouple(tx, coupleId);
    const to = await memberIdsOf(tx, coupleId);
    await closeWorld(tx, couple, now);
    return { coupleId, to };
  });
  deps.events.publish({ to, event: { type: "world_ended", coupleId } });
}
