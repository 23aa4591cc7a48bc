import { randomUUID } from "node:crypto";
import type { Plant } from "@windowsill/shared/home";
import { and, count, eq } from "drizzle-orm";
import type { Db } from "../db/database";
import { prepared, type Slots } from "../db/prepared";
import { blooms } from "../db/schema/keepsake";
import { actions, type Couple, couples } from "../db/schema/worlds";
import { dayMade } from "../domain/calendar";
import { daysBetween } from "../domain/days";
import { type ActionKind, dailyGrowthCap, plantAt } from "../domain/growth";
import { ritualMilestone } from "../domain/milestones";
import { type Seat, seats } from "../domain/seats";
import { extendStreak, type Streak, streakOf } from "../domain/streak";
import { announce, type Change } from "./change";
import { leaveNotice } from "./notices";
import { remember, rememberMilestone } from "./remember";
import { type Delivery, receive, type Send } from "./sends";

type Action = { coupleId: string; seat: Seat; kind: ActionKind; day: string };
type Totals = Streak & { points: number; ritualsRevealed: number };

const countAlike = prepared((db, { coupleId, seat, kind, day }: Slots<Action>) =>
  db
    .select({ count: count() })
    .from(actions)
    .where(
      and(
        eq(actions.coupleId, coupleId),
        eq(actions.day, day),
        eq(actions.seat, seat),
        eq(actions.kind, kind),
      ),
    ),
);

const storeAction = prepared((db, slots: Slots<Action & Totals & { now: Date }>) => {
  const { coupleId, seat, kind, day, now } = slots;
  const { points, streak, bestStreak, lastActiveDay, ritualsRevealed } = slots;
  const action = { coupleId, seat, kind, day, point: points, createdAt: now };
  return db
    .with(db.$with("action").as(db.insert(actions).values(action)))
    .update(couples)
    .set({ points, streak, bestStreak, lastActiveDay, ritualsRevealed })
    .where(eq(couples.id, coupleId));
});

async function isOverCap({ tx }: Change, action: Action): Promise<boolean> {
  const cap = dailyGrowthCap[action.kind];
  if (cap === undefined) return false;
  const [alike] = await countAlike(tx, action);
  return (alike?.count ?? 0) >= cap;
}

async function streakWith(tx: Db, couple: Couple, day: string): Promise<Streak> {
  if (day >= (couple.lastActiveDay ?? day)) return extendStreak(couple, day, couple.skippedDays);
  // A late arrival can bridge a gap, so the streak is counted again from the start.
  const active = await tx
    .selectDistinct({ day: actions.day })
    .from(actions)
    .where(eq(actions.coupleId, couple.id));
  return streakOf([day, ...active.map((row) => row.day)], couple.skippedDays);
}

async function bloom(change: Change, generation: number): Promise<void> {
  const { tx, world } = change;
  const { plantedOn } = await change.couple;
  const { id: coupleId, today } = world;
  const refId = randomUUID();
  const days = daysBetween(plantedOn, today) + 1;
  await tx.insert(blooms).values({ id: refId, coupleId, generation, days });
  await tx.update(couples).set({ plantedOn: today }).where(eq(couples.id, coupleId));
  await remember(tx, { coupleId, kind: "bloom", refId, day: today });
  for (const seat of seats) {
    await leaveNotice(change, { seat, kind: "bloom", id: refId, detail: String(generation) });
  }
}

/** Applies an action's growth, streak, bloom and milestone. Call it once in a change. */
export async function recordAction(
  delivery: Delivery,
  kind: ActionKind,
  { revealsRitual = false } = {},
): Promise<Plant> {
  const { tx, world, now, envelope } = delivery;
  const couple = await delivery.couple;
  const day = dayMade(couple, now, envelope.waitedSeconds);
  const action: Action = { coupleId: couple.id, seat: world.seat, kind, day };
  if (await isOverCap(delivery, action)) return plantAt(couple.points);

  const points = couple.points + 1;
  const ritualsRevealed = couple.ritualsRevealed + Number(revealsRitual);
  const streak = await streakWith(tx, couple, day);
  await storeAction(tx, { ...action, ...streak, points, ritualsRevealed, now });

  const milestone = revealsRitual && ritualMilestone(ritualsRevealed);
  if (milestone) await rememberMilestone(tx, couple.id, milestone, world.today);
  const plant = plantAt(points);
  if (plant.growth === 0) await bloom(delivery, plant.generation - 1);
  // Every other kind of action has an event of its own.
  if (kind === "tap") announce(delivery, { type: "plant_grew" });
  return plant;
}

export function tapPlant(send: Send): Promise<Plant> {
  return receive(send, (delivery) => recordAction(delivery, "tap"));
}
