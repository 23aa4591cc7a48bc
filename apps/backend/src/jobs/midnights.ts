import { and, eq, inArray, lt, or } from "drizzle-orm";
import { couples } from "../db/schema/worlds";
import type { Dependencies } from "../dependencies";
import { dayIn } from "../domain/days";
import { describeFailure, isOutage } from "../lib/failures";
import { catchUp } from "../services/dueDays";

async function couplesBehind({ db, clock }: Dependencies): Promise<{ id: string }[]> {
  const active = eq(couples.status, "active");
  const zones = await db.selectDistinct({ zone: couples.timezone }).from(couples).where(active);
  // Days are worked out here, since PostgreSQL doesn't know every zone by the same name.
  const zonesByDay = new Map<string, string[]>();
  for (const { zone } of zones) {
    const day = dayIn(zone, clock.now());
    zonesByDay.set(day, [...(zonesByDay.get(day) ?? []), zone]);
  }
  const behind = [...zonesByDay].map(([day, names]) =>
    and(lt(couples.filledThrough, day), inArray(couples.timezone, names)),
  );
  return db
    .select({ id: couples.id })
    .from(couples)
    .where(and(active, or(...behind)));
}

/**
 * Gives each couple whose midnight has passed its ritual and milestones. It takes one couple at a
 * time, which leaves the rest of the pool to requests.
 */
export async function beginNewDays(deps: Dependencies, stopping: AbortSignal): Promise<void> {
  for (const { id } of await couplesBehind(deps)) {
    if (stopping.aborted) return;
    await catchUp(deps, id, deps.clock.now()).catch((error: unknown) => {
      if (isOutage(error)) throw error;
      deps.log.error({ coupleId: id, ...describeFailure(error) }, "day not begun");
    });
  }
}
