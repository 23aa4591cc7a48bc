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

export const stageNames: Record<Stage, string> = {
  seed: "A seed",
  sprout: "A sprout",
  leaf: "In leaf",
  bud: "In bud",
  bloom: "In bloom",
};

const ordinals = "first second third fourth fifth sixth seventh eighth ninth tenth".split(" ");

export function bloomTitle(generation: number): string {
  const ordinal = ordinals[generation - 1];
  return ordinal ? `Your ${ordinal} bloom` : `Bloom number ${generation}`;
}

export function stageOf(growth: number): Stage {
  return stages.reduce((reached, stage) => (growth >= stageStart[stage] ? stage : reached));
}
