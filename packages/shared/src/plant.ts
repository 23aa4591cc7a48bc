export const stages = ["seed", "sprout", "leaf", "bud", "bloom"] as const;
export type Stage = (typeof stages)[number];

/** The growth at which each stage begins. */
export const stageStart: Record<Stage, number> = {
  seed: 0,
  sprout: 5,
  leaf: 20,
  bud: 50,
  bloom: 100,
};

export function stageOf(growth: number): Stage {
  return stages.reduce((reached, stage) => (growth >= stageStart[stage] ? stage : reached));
}
