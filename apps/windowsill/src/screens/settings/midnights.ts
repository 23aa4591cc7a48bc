import type { Home } from "@windowsill/shared/home";
import { knownZone } from "../../lib/knownZone";
import { formatTime, nextMidnightIn } from "../../lib/when";

export interface Midnight {
  zone: string;
  title: string;
  detail: string;
  chosen: boolean;
}

function placeOf(zone: string): string {
  return zone.slice(zone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

/** Each partner's midnight, and the couple's present one if both have since left its zone. */
export function midnightsFor(
  { timezone, partner }: Pick<Home, "timezone" | "partner">,
  myZone: string,
  now: Date,
): Midnight[] {
  function whose(zone: string): string {
    if (zone !== partner.timezone) return zone === myZone ? "Your midnight" : "Midnight back home";
    return zone === myZone ? "Midnight for you both" : `${partner.name}’s midnight`;
  }

  function whereAndWhen(zone: string): string {
    if (!knownZone(zone)) return placeOf(zone);
    return `${placeOf(zone)} · ${formatTime(nextMidnightIn(zone, now), myZone)} for you`;
  }

  return [...new Set([myZone, partner.timezone, timezone])].map((zone) => ({
    zone,
    title: whose(zone),
    detail: whereAndWhen(zone),
    chosen: zone === timezone,
  }));
}
