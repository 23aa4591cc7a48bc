import { stageStart } from "@windowsill/shared/plant";

type Point = { x: number; y: number };

export type LeafShape = Point & { side: 1 | -1; scale: number; lift: number };

type PlantShape = { stem: string; tip: Point; leaves: LeafShape[] };

/** The growth at which each leaf on the stem unfolds, from the lowest up. */
const LEAF_GROWTHS = [12, 20, 20, 30, 40, 64, 82];
const LOWEST_LEAF = 13;
const LEAF_SPACING = 11.5;
const SPROUT_HEIGHT = 24;
const FULL_HEIGHT = 124;
const STEM_SEGMENTS = 16;

function stemAt(height: number): Point {
  return { x: 2.6 * Math.sin(height / 19), y: -height };
}

/** Lays out a plant that has sprouted, with the soil at the origin. It grows fastest when young. */
export function plantShape(growth: number): PlantShape {
  const grown = Math.min(1, (growth - stageStart.sprout) / (stageStart.bloom - stageStart.sprout));
  const height = SPROUT_HEIGHT + (FULL_HEIGHT - SPROUT_HEIGHT) * grown ** 0.62;
  const stem = Array.from({ length: STEM_SEGMENTS + 1 }, (_, step) => {
    const { x, y } = stemAt((height * step) / STEM_SEGMENTS);
    return `${x.toFixed(2)},${y.toFixed(2)}`;
  });
  const leaves = LEAF_GROWTHS.filter((unfoldsAt) => unfoldsAt <= growth).map(
    (unfoldsAt, index): LeafShape => ({
      ...stemAt(LOWEST_LEAF + index * LEAF_SPACING),
      side: index % 2 === 0 ? -1 : 1,
      scale: Math.min(1, 0.68 + (growth - unfoldsAt) / 70) * (1.06 - index * 0.055),
      lift: 20 + index * 3,
    }),
  );
  return { stem: stem.join(" "), tip: stemAt(height), leaves };
}
