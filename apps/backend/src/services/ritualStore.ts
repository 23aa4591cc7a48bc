import { eq, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { prepared, type Slots } from "../db/prepared";
import { answers, rituals } from "../db/schema/rituals";
import type { StoredAnswer, StoredRitual } from "../domain/ritualSeal";
import { Refusal } from "../lib/refusal";
import type { World } from "./visit";

export type RitualRow = StoredRitual & { coupleId: string; talk: string };

export const headingColumns = {
  id: rituals.id,
  day: rituals.day,
  type: rituals.type,
  title: rituals.title,
  state: rituals.state,
  awaiting: rituals.awaiting,
};

/** What `viewRitual` takes. It holds both partners' answers, sealed or not. */
export const storedRitualColumns = {
  ...headingColumns,
  prompts: rituals.prompts,
  answers: sql<StoredAnswer[]>`(
    select coalesce(json_agg(json_build_object(
      'userId', ${answers.userId}, 'values', ${answers.values},
      'because', ${answers.because}, 'line', ${answers.line}
    )), '[]') from ${answers} where ${eq(answers.ritualId, rituals.id)})`,
};

const selectRitual = prepared((db, { id }: Slots<{ id: string }>) =>
  db
    .select({ ...storedRitualColumns, coupleId: rituals.coupleId, talk: rituals.talk })
    .from(rituals)
    .where(eq(rituals.id, id)),
);

export async function findRitual(db: Db, id: string): Promise<RitualRow> {
  const [ritual] = await selectRitual(db, { id });
  if (!ritual) throw new Refusal("not_found");
  return ritual;
}

/** Refuses a ritual of another world, or of a day that has not begun. */
export function ritualIn(world: World, ritual: RitualRow): RitualRow {
  if (ritual.coupleId !== world.id || ritual.day > world.today) throw new Refusal("not_found");
  return ritual;
}
