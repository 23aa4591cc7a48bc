import { expect, test } from "vitest";
import { underMonths } from "./underMonths";

test("each month is named once, with its year", () => {
  const [second, first, eve] = ["2027-01-02", "2027-01-01", "2026-12-31"].map((day) => ({ day }));
  expect(underMonths([second, first, eve])).toEqual([
    "January 2027",
    second,
    first,
    "December 2026",
    eve,
  ]);
});
