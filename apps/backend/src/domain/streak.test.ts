import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "./days";
import { streakOf, streakOn } from "./streak";

const FIRST = "2027-01-01";
const histories = fc.string({ unit: fc.constantFrom("A", "A", "-"), minLength: 1, maxLength: 40 });
const activeDays = (history) =>
  [...history].flatMap((day, index) => (day === "A" ? addDays(FIRST, index) : []));
const countActive = (run) => run.replaceAll("-", "").length;

test("the streak counts the active days since two whole quiet days in a row", () => {
  fc.assert(
    fc.property(histories, (history) => {
      const runs = history.replace(/-$/, "").split("--").map(countActive);
      const streak = streakOf(activeDays(history), []);
      expect(streakOn(addDays(FIRST, history.length - 1), streak, [])).toBe(runs.at(-1));
      expect(streak.bestStreak).toBe(Math.max(...runs));
    }),
  );
});

test("neither the order nor the number of a day's actions matters", () => {
  fc.assert(
    fc.property(histories, (history) => {
      const days = activeDays(history);
      expect(streakOf([...days.toReversed(), ...days], [])).toEqual(streakOf(days, []));
    }),
  );
});
