import type { Parsed } from "@windowsill/shared/endpoint";
import type { Ritual, ritualsApi } from "@windowsill/shared/rituals";
import { and, desc, eq, lt, lte } from "drizzle-orm";
import { prepared, type Slots } from "../db/prepared";
import { rituals } from "../db/schema/rituals";
import { summariseRitual, viewRitual } from "../domain/ritualSeal";
import { cutPage, dayKey, readCursor } from "../lib/paging";
import { withWorld, worldToList } from "./access";
import { findRitual, headingColumns, type RitualRow, ritualIn } from "./ritualStore";
import type { Visit, World } from "./visit";

const PAGE_SIZE = 21;

const selectPage = prepared(
  (db, slots: Slots<{ coupleId: string; today: string; before: string }>) =>
    db
      .select(headingColumns)
      .from(rituals)
      .where(
        and(
          eq(rituals.coupleId, slots.coupleId),
          lte(rituals.day, slots.today),
          lt(rituals.day, slots.before),
        ),
      )
      .orderBy(desc(rituals.day))
      .limit(PAGE_SIZE + 1),
);

export async function listRituals(
  visit: Visit,
  query: Parsed<typeof ritualsApi.list, "query">,
): Promise<Parsed<typeof ritualsApi.list, "response">> {
  const { id: coupleId, today, seat } = await worldToList(visit, query.coupleId);
  const [before] = readCursor(query.cursor, dayKey) ?? ["infinity"];
  const rows = await selectPage(visit.deps.db, { coupleId, today, before });
  const { page, nextCursor } = cutPage(rows, PAGE_SIZE, ({ day }) => [day]);
  return { rituals: page.map((heading) => summariseRitual(heading, seat)), nextCursor };
}

/** A ritual from any world that the visitor is or was in. */
export async function findOwnRitual(
  visit: Visit,
  id: string,
): Promise<{ stored: RitualRow; world: World }> {
  const [row, world] = await withWorld(visit, [await findRitual(visit.deps.db, id)]);
  return { stored: ritualIn(world, row), world };
}

export async function readRitual(visit: Visit, id: string): Promise<Ritual> {
  const { stored, world } = await findOwnRitual(visit, id);
  return viewRitual(stored, world).ritual;
}
