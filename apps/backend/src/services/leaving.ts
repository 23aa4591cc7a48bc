import { and, eq, inArray, isNotNull } from "drizzle-orm";
import type { Db } from "../db/database";
import { prepared, type Slots } from "../db/prepared";
import { sessions } from "../db/schema/accounts";
import { moments } from "../db/schema/gifts";
import { rituals } from "../db/schema/rituals";
import { type Couple, couples, members } from "../db/schema/worlds";
import { Refusal } from "../lib/refusal";
import { lockCouple } from "./coupleLock";
import { fillDueDays } from "./dueDays";
import { lockMembership, memberIdsOf } from "./membership";
import { storedAsOpen } from "./momentStore";
import type { Visit } from "./visit";

const dissolve = prepared((db, { id, now }: Slots<{ id: string; now: Date }>) => {
  const both = db.select({ id: members.userId }).from(members).where(eq(members.coupleId, id));
  const unopened = and(isNotNull(rituals.awaiting), eq(rituals.state, "revealed"));
  const steps = {
    unseat: db.update(members).set({ current: false, notices: {} }).where(eq(members.coupleId, id)),
    end_moment: db
      .update(moments)
      .set({ state: "expired" })
      .where(and(eq(moments.coupleId, id), storedAsOpen)),
    open_reveals: db
      .update(rituals)
      .set({ awaiting: null })
      .where(and(eq(rituals.coupleId, id), unopened)),
    end_widgets: db
      .update(sessions)
      .set({ widgetTokenHash: null })
      .where(inArray(sessions.userId, both)),
  };
  return db
    .with(...Object.entries(steps).map(([name, step]) => db.$with(name).as(step)))
    .update(couples)
    .set({ status: "dissolved", endedAt: now, inviteCode: null })
    .where(eq(couples.id, id));
});

/** Closes a locked world. What is sealed now stays sealed, and the rest becomes read-only. */
export async function closeWorld(tx: Db, couple: Couple, now: Date): Promise<void> {
  const { id, status } = couple;
  if (status === "pending") await tx.delete(couples).where(eq(couples.id, id));
  if (status !== "active") return;
  await fillDueDays(tx, couple, now);
  await dissolve(tx, { id, now });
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
