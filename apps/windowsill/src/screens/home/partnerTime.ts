import type { Home } from "@windowsill/shared/home";
import { formatTimeAway } from "../../lib/when";

/** Null when both their clocks say the same. */
export function partnerTime({ name, timezone }: Home["partner"], now: Date): string | null {
  const theirs = formatTimeAway(now, timezone);
  return theirs && `It is ${theirs} for ${name}.`;
}
