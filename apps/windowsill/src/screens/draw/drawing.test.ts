import fc from "fast-check";
import { expect, test } from "vitest";
import {
  extendTrail,
  isFull,
  MOST_INK,
  pathOf,
  startTrail,
  visibleStrokes,
  withStroke,
} from "./drawing";

const stroke = (path) => ({ color: "red", width: 20, path });
const trailOf = ([first, ...rest]) => rest.reduce(extendTrail, startTrail(first));

test("a single touch makes a line just long enough to be capped as a dot", () => {
  expect(pathOf(startTrail({ x: 30, y: 40 }))).toBe("M30 40l0.1 0");
});

test("a corner is rounded between the midpoints on either side of it", () => {
  const corner = [
    { x: 0, y: 0 },
    { x: 100, y: 0 },
    { x: 120, y: 100 },
  ];
  expect(pathOf(trailOf(corner))).toBe("M0 0q0 0 50 0q50 0 60 50l10 50");
});

test("a stroke ends under the finger, however long it is", () => {
  const point = fc.record({ x: fc.integer({ min: -50, max: 1100 }), y: fc.nat(1100) });
  fc.assert(
    fc.property(fc.array(point, { minLength: 1, maxLength: 300, size: "max" }), (points) => {
      const moves = pathOf(trailOf(points))
        .split(/[Mql]/)
        .slice(1)
        .map((part) => part.split(" "));
      const [x, y] = [-2, -1].map((axis) =>
        moves.reduce((sum, move) => sum + Number(move.at(axis)), 0),
      );
      expect(Math.hypot(x - points.at(-1).x, y - points.at(-1).y)).toBeLessThan(5);
    }),
  );
});

test("only what was drawn since the last clear shows", () => {
  const [a, b, c] = ["a", "b", "c"].map(stroke);
  expect(visibleStrokes([a, "clear", b, "clear", c])).toEqual([c]);
  expect(visibleStrokes([a, b])).toEqual([a, b]);
});

test("a draft forgets cleared pages before it calls the page full", () => {
  const half = stroke("q".repeat(MOST_INK / 2));
  const afterClearing = withStroke([half, "clear"], half);
  expect(afterClearing).toEqual([half]);
  expect(isFull(afterClearing)).toBe(false);
  const crowded = withStroke(afterClearing, half);
  expect(crowded).toHaveLength(2);
  expect(isFull(crowded)).toBe(true);
});
