import { tzOffset } from "@date-fns/tz";

// A day is a `YYYY-MM-DD` string, which sorts by date and which Date reads as midnight UTC.

export const DAY_MS = 86_400_000;

function utcDay(ms: number): string {
  return new Date(ms).toISOString().slice(0, 10);
}

// Asking Intl is slow, and a zone's offset changes only on a quarter of an hour.
const QUARTER_MS = 900_000;
const MOST_OFFSETS_KEPT = 10_000;
const offsets = new Map<string, number>();

function offsetMs(zone: string, ms: number): number {
  const key = `${zone} ${Math.floor(ms / QUARTER_MS)}`;
  const offset = offsets.get(key) ?? tzOffset(zone, new Date(ms)) * 60_000;
  if (offsets.size >= MOST_OFFSETS_KEPT) offsets.clear();
  offsets.set(key, offset);
  return offset;
}

export function addDays(day: string, count: number): string {
  return utcDay(Date.parse(day) + count * DAY_MS);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** The days after `after`, up to and including `last`. */
export function daysAfter(after: string, last: string): string[] {
  return Array.from({ length: daysBetween(after, last) }, (_, index) => addDays(after, index + 1));
}

export function dayIn(zone: string, instant: Date): string {
  return utcDay(+instant + offsetMs(zone, +instant));
}

/** A day's first instant, also where a clock change skips or repeats midnight. */
export function startOfDay(zone: string, day: string): Date {
  const midnight = Date.parse(day);
  const before = midnight - offsetMs(zone, midnight - DAY_MS);
  const after = midnight - offsetMs(zone, midnight + DAY_MS);
  const earlier = new Date(Math.min(before, after));
  if (before === after || dayIn(zone, earlier) === day) return earlier;
  return new Date(Math.max(before, after));
}
