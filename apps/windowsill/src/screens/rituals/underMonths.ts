import type { RitualSummary } from "@windowsill/shared/rituals";
import { formatDay } from "../../lib/when";

/** The rituals, with the name of each month before its first. */
export function underMonths(rituals: RitualSummary[]): (string | RitualSummary)[] {
  return rituals.flatMap((ritual, place) => {
    const { day } = ritual;
    const sameMonth = rituals[place - 1]?.day.startsWith(day.slice(0, 7));
    return sameMonth ? [ritual] : [formatDay(day, "monthYear"), ritual];
  });
}
