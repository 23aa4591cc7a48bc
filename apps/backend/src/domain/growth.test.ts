import fc from "fast-check";
import { expect, test } from "vitest";
import { plantAt } from "./growth";

test.each([
  [0, "seed"],
  [4, "seed"],
  [5, "sprout"],
  [19, "sprout"],
  [20, "leaf"],
  [49, "leaf"],
  [50, "bud"],
  [99, "bud"],
])("growth %i is the %s stage", (growth, stage) =>
  expect(plantAt(growth)).toEqual({ generation: 1, growth, stage }),
);

test("a point adds one growth, except that the hundredth starts the next plant", () => {
  const points = fc.oneof(
    fc.nat(100_000),
    fc.nat(1000).map((plants) => plants * 100 + 99),
  );
  fc.assert(
    fc.property(points, (earned) => {
      const { generation, growth } = plantAt(earned);
      expect(plantAt(earned + 1)).toMatchObject(
        growth === 99
          ? { generation: generation + 1, growth: 0 }
          : { generation, growth: growth + 1 },
      );
    }),
  );
});
