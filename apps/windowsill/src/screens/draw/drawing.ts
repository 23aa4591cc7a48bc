import { z } from "zod";

/** Strokes are kept in the units of a square with this side, whatever the screen's size. */
export const CANVAS_SIDE = 1024;
/** In characters of path: several minutes without lifting a finger, and a small part of storage. */
export const MOST_INK = 300_000;
const SHORTEST_MOVE = 4;

/** Mid-tones, with a contrast of at least 3:1 on white and on a dark wallpaper. */
export const inks = [
  { name: "Red", color: "#D24B3B" },
  { name: "Blue", color: "#5F6FD0" },
  { name: "Green", color: "#3F9460" },
  { name: "Amber", color: "#C7831A" },
] as const;

export const brushes = [
  { name: "Fine brush", width: 20 },
  { name: "Bold brush", width: 54 },
] as const;

const strokeSchema = z.object({ color: z.string(), width: z.number(), path: z.string() });
export type Stroke = z.infer<typeof strokeSchema>;
export type Pen = Omit<Stroke, "path">;

/** Clearing is a step like any stroke, so undo takes it back in the same way. */
export const drawingSchema = z.array(z.union([strokeSchema, z.literal("clear")]));
type Drawing = z.infer<typeof drawingSchema>;

export type Point = { x: number; y: number };
/** A stroke under way. Its curves end halfway to `tip`, where the finger is. */
export type Trail = { curves: string; tip: Point; toTip: Point };

export function startTrail({ x, y }: Point): Trail {
  return { curves: `M${x} ${y}`, tip: { x, y }, toTip: { x: 0, y: 0 } };
}

/** Curves from midpoint to midpoint, bent by the touches between, leave no corners. */
export function extendTrail(trail: Trail, to: Point): Trail {
  const { curves, tip, toTip } = trail;
  if (Math.hypot(to.x - tip.x, to.y - tip.y) < SHORTEST_MOVE) return trail;
  const half = { x: (to.x - tip.x) / 2, y: (to.y - tip.y) / 2 };
  const curve = `q${toTip.x} ${toTip.y} ${toTip.x + half.x} ${toTip.y + half.y}`;
  return { curves: curves + curve, tip: to, toTip: half };
}

export function pathOf({ curves, toTip }: Trail): string {
  // Not every renderer caps a line of no length, so a dot is given a little.
  return `${curves}l${toTip.x || 0.1} ${toTip.y}`;
}

export function visibleStrokes(drawing: Drawing): Stroke[] {
  return drawing.slice(drawing.lastIndexOf("clear") + 1).filter((step) => step !== "clear");
}

function holdsTooMuch(drawing: Drawing): boolean {
  return JSON.stringify(drawing).length > MOST_INK;
}

export function isFull(drawing: Drawing): boolean {
  return holdsTooMuch(visibleStrokes(drawing));
}

/** Pages that were cleared are forgotten once their room is needed. */
export function withStroke(drawing: Drawing, stroke: Stroke): Drawing {
  const next = [...drawing, stroke];
  return holdsTooMuch(next) ? visibleStrokes(next) : next;
}
