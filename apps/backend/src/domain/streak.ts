import { daysBetween } from "./days";

const QUIET_DAYS_HELD = 1;

export interface Streak {
  streak: number;
  bestStreak: number;
  lastActiveDay: string | null;
}

/** The streak as it stands on a day. Dates skipped by a change of zone are not quiet days. */
export function streakOn(
  day: string,
  { streak, lastActiveDay }: Streak,
  skipped: string[],
): number {
  if (lastActiveDay === null) return 0;
  const skippedSince = skipped.filter((date) => date > lastActiveDay && date < day).length;
  const quietDays = daysBetween(lastActiveDay, day) - 1 - skippedSince;
  return quietDays > QUIET_DAYS_HELD ? 0 : streak;
}

/** Adds an active day that is no earlier than the last one. */
export function extendStreak(before: Streak, day: string, skipped: string[]): Streak {
  const streak = streakOn(day, before, skipped) + (day === before.lastActiveDay ? 0 : 1);
  return { streak, bestStreak: Math.max(before.bestStreak, streak), lastActiveDay: day };
}

export function streakOf(activeDays: string[], skipped: string[]): Streak {
  const none: Streak = { streak: 0, bestStreak: 0, lastActiveDay: null };
  return activeDays.toSorted().reduce((streak, day) => extendStreak(streak, day, skipped), none);
}
