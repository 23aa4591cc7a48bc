import type { DateEntry } from "@windowsill/shared/dates";
import { counted } from "../../lib/counted";
import { daysBetween, formatDay } from "../../lib/when";

export function daysToGo(nextOn: string, today: string): string {
  const days = daysBetween(today, nextOn);
  return ["Today", "Tomorrow"][days] ?? `${days} days to go`;
}

/** When a date falls: how many years it will have been if it repeats, or else its whole day. */
export function describeDate({ date, yearly, nextOn }: DateEntry): string {
  if (!yearly || !nextOn) return formatDay(date, "weekdayFull");
  const since = date.slice(0, 4);
  const years = Number(nextOn.slice(0, 4)) - Number(since);
  return years > 0 ? `Yearly · ${counted(years, "year")} since ${since}` : `Yearly from ${since}`;
}
