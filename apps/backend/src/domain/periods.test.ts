import { format } from "date-fns/format";
import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "./days";
import { isoWeekOf, mondayOf } from "./periods";

test("a day's ISO week is the one that date-fns gives", () => {
  const aroundNewYear = fc.tuple(
    fc.integer({ min: 2020, max: 2060 }),
    fc.integer({ min: -10, max: 10 }),
  );
  fc.assert(
    fc.property(aroundNewYear, ([year, offset]) => {
      const day = addDays(`${year}-01-01`, offset);
      expect(isoWeekOf(mondayOf(day))).toBe(format(new Date(`${day}T12:00`), "RRRR-'W'II"));
    }),
  );
});
