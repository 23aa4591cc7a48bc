import type { Me } from "@windowsill/shared/account";
import { formatDay } from "../../lib/when";

export type PastWorld = Me["pastWorlds"][number];

export function nameOfWorld({ partnerName }: PastWorld): string {
  return partnerName ? `With ${partnerName}` : "An earlier world";
}

export function daysOfWorld({ pairedOn, endedOn }: PastWorld): string {
  const first = formatDay(pairedOn, "full");
  return pairedOn === endedOn ? first : `${first} to ${formatDay(endedOn, "full")}`;
}
