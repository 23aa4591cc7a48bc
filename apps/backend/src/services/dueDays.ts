import { eq, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { prepared, preparedInsert, type Slots } from "../db/prepared";
import { rituals } from "../db/schema/rituals";
import { type Couple, couples } from "../db/schema/worlds";
import type { Dependencies } from "../dependencies";
import { coupleDay } from "../domain/calendar";
import { daysAfter, daysBetween } from "../domain/days";
import { dayMilestone } from "../domain/milestones";
import { planRituals } from "../domain/schedule";
import { bank } from "../prompts/bank";
import { lockCouple } from "./coupleLock";
import { rememberMilestone } from "./remember";

const findLastSeen = prepared((db, { coupleId }: Slots<{ coupleId: string }>) =>
  db
    .select({ bankId: rituals.bankId, day: sql<string>`max(${rituals.day})` })
    .from(rituals)
    .where(eq(rituals.coupleId, coupleId))
    .groupBy(rituals.bankId),
);

const insertRitual = preparedInsert(rituals, [
  "coupleId",
  "day",
  "type",
  "bankId",
  "title",
  "talk",
  "prompts",
]);

const markFilled = prepared((db, { coupleId, today }: Slots<{ coupleId: string; today: string }>) =>
  db.update(couples).set({ filledThrough: today }).where(eq(couples.id, coupleId)),
);

/** Gives a locked couple the ritual and milestones of each day that has begun since the last. */
export async function fillDueDays(tx: Db, couple: Couple, now: Date): Promise<void> {
  const coupleId = couple.id;
  const today = coupleDay(couple, now);
  if (couple.status !== "active" || couple.filledThrough >= today) return;

  const days = daysAfter(couple.filledThrough, today);
  const seen = await findLastSeen(tx, { coupleId });
  const lastSeen = new Map(seen.map(({ bankId, day }) => [bankId, day]));
  for (const { day, type, entry } of planRituals(bank, coupleId, lastSeen, days)) {
    await insertRitual(tx, { ...entry, bankId: entry.id, coupleId, day, type });
    const title = dayMilestone(daysBetween(couple.pairedOn, day));
    if (title) await rememberMilestone(tx, coupleId, title, day);
  }
  await markFilled(tx, { coupleId, today });
}

export function catchUp(deps: Dependencies, coupleId: string, now: Date): Promise<void> {
  return deps.transaction(async (tx) => fillDueDays(tx, await lockCouple(tx, coupleId), now));
}
