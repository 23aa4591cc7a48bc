import type { DateEntry } from "@windowsill/shared/dates";
import { counted } from "../../lib/counted";
import { daysBetween, formatDay } from "../../lib/when";

/** `date` is the day as it was entered, and `nextOn` the day on which it next falls. */
export function daysToGo(date: string, nextOn: string, today: string): string {
  const days = daysBetween(today, nextOn);
  if (days > 0) return days === 1 ? "Tomorrow" : `${days} days to go`;
  const years = Number(today.slice(0, 4)) - Number(date.slice(0, 4));
  return years > 0 ? `${counted(years, "year")} today` : "Today";
}

export function describeDate({ date, yearly, nextOn }: DateEntry): string {
  if (!yearly) return formatDay(date, "weekdayFull");
  return `Every year ${nextOn === date ? "from" : "since"} ${date.slice(0, 4)}`;
}
