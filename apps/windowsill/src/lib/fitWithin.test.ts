import { expect, test } from "vitest";
import { fitWithin } from "./fitWithin";

test.each([
  [1800, 1200, 1600, 1067],
  [3024, 4032, 1200, 1600],
  [800, 600, 800, 600],
  [9000, 1, 1600, 1],
])("%i×%i becomes %i×%i", (width, height, fittedWidth, fittedHeight) => {
  expect(fitWithin(1600, { width, height })).toEqual({ width: fittedWidth, height: fittedHeight });
});
