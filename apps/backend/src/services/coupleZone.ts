import { eq } from "drizzle-orm";
import { couples } from "../db/schema/worlds";
import { moveCalendar } from "../domain/calendar";
import { announce, changeActiveWorld } from "./change";
import type { Visit } from "./visit";

export function setCoupleZone(visit: Visit, timezone: string): Promise<void> {
  return changeActiveWorld(visit, async (change) => {
    const { tx, now } = change;
    const couple = await change.couple;
    const { zoneChange, skipped } = moveCalendar(couple, timezone, now);
    await tx
      .update(couples)
      .set({ timezone, zoneChange, skippedDays: [...couple.skippedDays, ...skipped] })
      .where(eq(couples.id, couple.id));
    announce(change, { type: "world_changed", coupleId: couple.id });
  });
}
