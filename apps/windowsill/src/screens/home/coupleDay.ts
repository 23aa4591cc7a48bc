import type { Home } from "@windowsill/shared/home";
import { addDays } from "date-fns/addDays";
import { millisecondsInDay } from "date-fns/constants";
import { parseISO } from "date-fns/parseISO";
import { localDayOf } from "../../lib/when";

/** The day that the server named, moved on by any midnights that have passed offline. */
export function coupleDay({ ritual, nextDayAt }: Home, now: Date): string {
  const overdue = now.getTime() - Date.parse(nextDayAt);
  if (overdue < 0) return ritual.day;
  return localDayOf(addDays(parseISO(ritual.day), 1 + Math.floor(overdue / millisecondsInDay)));
}
