import type { EntryKind, Period } from "@windowsill/shared/keepsake";
import { addDays, daysBetween } from "./days";

const MOST_HIGHLIGHTS = 3;
const RAREST_FIRST: EntryKind[] = ["bloom", "milestone", "photo", "match", "ritual"];

/** How many entries of a kind a period holds, and the title of the newest. */
export interface Tally {
  kind: EntryKind;
  count: number;
  title: string | null;
}

export function mondayOf(day: string): string {
  return addDays(day, -((new Date(day).getUTCDay() + 6) % 7));
}

/** An ISO week belongs to the year that holds its Thursday. */
export function isoWeekOf(monday: string): string {
  const thursday = addDays(monday, 3);
  const year = thursday.slice(0, 4);
  const week = Math.floor(daysBetween(`${year}-01-01`, thursday) / 7) + 1;
  return `${year}-W${String(week).padStart(2, "0")}`;
}

export function lastOfMonth(first: string): string {
  return addDays(`${addDays(first, 31).slice(0, 7)}-01`, -1);
}

export function sumUp(from: string, to: string, tallies: Tally[]): Period {
  const counts = { ritual: 0, match: 0, photo: 0, note: 0, bloom: 0, milestone: 0 };
  for (const { kind, count } of tallies) counts[kind] = count;
  const highlights: Period["highlights"] = [];
  for (const kind of RAREST_FIRST) {
    const title = tallies.find((tally) => tally.kind === kind)?.title;
    if (title && !highlights.some((other) => other.title === title))
      highlights.push({ kind, title });
  }
  return { from, to, counts, highlights: highlights.slice(0, MOST_HIGHLIGHTS) };
}
