import { formatInstant } from "./when";

/** "Today" or "14 February", for the viewer. */
export function formatNearDay(instant: string, now: Date): string {
  const day = formatInstant(instant, now).replace(/ at .*/, "");
  return day.replace(/^./, (first) => first.toUpperCase());
}
