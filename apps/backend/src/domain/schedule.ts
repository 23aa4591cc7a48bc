import { hash } from "node:crypto";
import type { Prompt, RitualType } from "@windowsill/shared/rituals";

export interface BankEntry {
  id: string;
  gentle: boolean;
  title: string;
  talk: string;
  prompts: Prompt[];
}

export type Bank = Record<RitualType, BankEntry[]>;

interface PlannedRitual {
  day: string;
  type: RitualType;
  entry: BankEntry;
}

export function ritualTypeOn(day: string): RitualType {
  const weekday = new Date(day).getUTCDay();
  if (weekday === 0) return "question";
  return weekday % 2 === 1 ? "picks" : "wyr";
}

/** Unseen before seen, gentle ones first, in an order of the couple's own; then the oldest seen. */
function lineUp(
  entries: BankEntry[],
  coupleId: string,
  lastSeen: Map<string, string>,
): BankEntry[] {
  return entries
    .map((entry) => {
      const seenOn = lastSeen.get(entry.id) ?? "0000-00-00";
      return {
        entry,
        rank: `${seenOn}${entry.gentle ? 0 : 1}${hash("sha1", coupleId + entry.id)}`,
      };
    })
    .sort((one, other) => (one.rank < other.rank ? -1 : 1))
    .map(({ entry }) => entry);
}

/** Chooses a ritual for each of `days`. `lastSeen` maps a bank id to the day it last came up. */
export function planRituals(
  bank: Bank,
  coupleId: string,
  lastSeen: Map<string, string>,
  days: string[],
): PlannedRitual[] {
  const queues: Partial<Bank> = {};
  return days.map((day) => {
    const type = ritualTypeOn(day);
    queues[type] ??= lineUp(bank[type], coupleId, lastSeen);
    const entry = queues[type].shift();
    if (!entry) throw new Error(`The bank has no ritual of type ${type}`);
    queues[type].push(entry);
    return { day, type, entry };
  });
}
