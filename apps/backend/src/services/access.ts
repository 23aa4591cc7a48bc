import { and, eq } from "drizzle-orm";
import { prepared, type Slots } from "../db/prepared";
import { couples, members } from "../db/schema/worlds";
import { Refusal } from "../lib/refusal";
import { catchUp } from "./dueDays";
import { joins, partners, toWorld, type Visit, type World, worldColumns } from "./visit";

const findMembership = prepared((db, slots: Slots<{ coupleId: string; userId: string }>) =>
  db
    .select(worldColumns)
    .from(members)
    .innerJoin(couples, joins.couple)
    .leftJoin(partners, joins.partner)
    .where(and(eq(members.coupleId, slots.coupleId), eq(members.userId, slots.userId))),
);

export function activeWorld({ world }: Visit): World {
  if (!world) throw new Refusal("no_world");
  return world;
}

async function worldById(visit: Visit, coupleId: string): Promise<World> {
  if (visit.world?.id === coupleId) return visit.world;
  const [row] = await findMembership(visit.deps.db, { coupleId, userId: visit.userId });
  const world = row && toWorld(row, visit.now);
  if (!world) throw new Refusal("not_found");
  return world;
}

/** A row found by id, with its world, active or closed. Another couple's looks like no row. */
export async function withWorld<Row extends { coupleId: string }>(
  visit: Visit,
  [row]: Row[],
): Promise<[Row, World]> {
  if (!row) throw new Refusal("not_found");
  return [row, await worldById(visit, row.coupleId)];
}

/** The world that a list is read from, with every ritual and milestone that is due in place. */
export async function worldToList(visit: Visit, coupleId: string | undefined): Promise<World> {
  const world = coupleId ? await worldById(visit, coupleId) : activeWorld(visit);
  if (world.filledThrough < world.today) await catchUp(visit.deps, world.id, visit.now);
  return world;
}
