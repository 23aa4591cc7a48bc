import { addDays, dayIn, daysAfter } from "./days";

const LONGEST_BACKDATING_SECONDS = 72 * 3600;

/** The last change of a couple's zone: when, from which zone, and the day they were on. */
export interface ZoneChange {
  at: number;
  from: string;
  day: string;
}

export interface Calendar {
  timezone: string;
  pairedOn: string;
  zoneChange: ZoneChange | null;
}

function later(one: string, other: string): string {
  return one > other ? one : other;
}

/** The couple's day at an instant. It is never before pairing, and no new zone turns it back. */
export function coupleDay({ timezone, pairedOn, zoneChange }: Calendar, instant: Date): string {
  if (!zoneChange) return later(pairedOn, dayIn(timezone, instant));
  if (+instant < zoneChange.at) return later(pairedOn, dayIn(zoneChange.from, instant));
  return later(zoneChange.day, dayIn(timezone, instant));
}

/** When a send counts as made, given how long it waited in the outbox. */
export function timeMade(now: Date, waitedSeconds: number): Date {
  const seconds = waitedSeconds > LONGEST_BACKDATING_SECONDS ? 0 : waitedSeconds;
  return new Date(+now - seconds * 1000);
}

export function dayMade(calendar: Calendar, now: Date, waitedSeconds: number): string {
  return coupleDay(calendar, timeMade(now, waitedSeconds));
}

/** Moves a calendar to another zone, and names the dates that the move jumps over. */
export function moveCalendar(
  calendar: Calendar,
  timezone: string,
  now: Date,
): { zoneChange: ZoneChange; skipped: string[] } {
  const day = coupleDay(calendar, now);
  return {
    zoneChange: { at: +now, from: calendar.timezone, day },
    skipped: daysAfter(day, addDays(dayIn(timezone, now), -1)),
  };
}
