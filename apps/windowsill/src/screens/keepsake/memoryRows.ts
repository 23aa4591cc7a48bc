import type { KeepsakeEntry } from "@windowsill/shared/keepsake";
import { daysBetween, formatDay } from "../../lib/when";

export type Memory = Exclude<KeepsakeEntry, { kind: "match" }>;

export interface MemoryRow {
  memory: Memory;
  startsDay: boolean;
  isMatch: boolean;
}

/** A match has no card of its own: it marks its ritual's. */
export function memoryRows(entries: KeepsakeEntry[]): MemoryRow[] {
  const matched = new Set(
    entries.flatMap((entry) => (entry.kind === "match" ? entry.ritualId : [])),
  );
  return entries
    .filter((entry) => entry.kind !== "match")
    .map((memory, index, memories) => ({
      memory,
      startsDay: memory.day !== memories[index - 1]?.day,
      isMatch: memory.kind === "ritual" && memory.seen && matched.has(memory.ritualId),
    }));
}

export function sameYear(day: string, other: string): boolean {
  return day.slice(0, 4) === other.slice(0, 4);
}

export function dayHeading(day: string, today: string): string {
  const recent = ["Today", "Yesterday"][daysBetween(day, today)];
  return recent ?? formatDay(day, sameYear(day, today) ? "weekday" : "weekdayFull");
}
