import type { Home } from "@windowsill/shared/home";
import { formatTime } from "../../lib/when";

/** Null when both their clocks say the same. */
export function partnerTime({ name, timezone }: Home["partner"], now: Date): string | null {
  const theirs = formatTime(now, timezone);
  return theirs === formatTime(now) ? null : `It is ${theirs} for ${name}.`;
}
