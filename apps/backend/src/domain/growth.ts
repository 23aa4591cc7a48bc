import type { Plant } from "@windowsill/shared/home";
import { stageOf, stageStart } from "@windowsill/shared/plant";

export const actionKinds = ["answer", "doodle", "photo", "tap", "nudge", "note"] as const;
export type ActionKind = (typeof actionKinds)[number];

/** How many actions of a kind grow the plant, for each person on each day. */
export const dailyGrowthCap: Partial<Record<ActionKind, number>> = { tap: 1, nudge: 3 };

/** The plant on the sill after so many points. A bloom gives way to a new seed at once. */
export function plantAt(points: number): Plant {
  const growth = points % stageStart.bloom;
  return { generation: Math.floor(points / stageStart.bloom) + 1, growth, stage: stageOf(growth) };
}
