import fc from "fast-check";
import { expect, test } from "vitest";
import { bank } from "../prompts/bank";
import { addDays, daysAfter, daysBetween } from "./days";
import { planRituals } from "./schedule";

const daysFrom = (offset, count) =>
  daysAfter(addDays("2027-01-03", offset), addDays("2027-01-03", offset + count));
const plan = (coupleId, days, before = []) =>
  planRituals(bank, coupleId, new Map(before.map(({ entry, day }) => [entry.id, day])), days);

test("a week is picks and would-you-rather in turn, then Sunday's question, all gentle at first", () => {
  const week = plan("a couple", daysFrom(0, 7));
  expect(week.map(({ type }) => type).join(" ")).toBe("picks wyr picks wyr picks wyr question");
  expect(week.every(({ entry }) => entry.gentle)).toBe(true);
  expect(plan("another couple", daysFrom(0, 7))).not.toEqual(week);
});

test("nothing comes back within a year, however the days are filled in", () => {
  fc.assert(
    fc.property(fc.uuid(), fc.nat(6), fc.nat(900), (coupleId, offset, split) => {
      const days = daysFrom(offset, 900);
      const first = plan(coupleId, days.slice(0, split));
      const whole = [...first, ...plan(coupleId, days.slice(split), first)];
      expect(whole.map(({ entry }) => entry.id)).toEqual(
        plan(coupleId, days).map(({ entry }) => entry.id),
      );

      const lastSeen = new Map();
      const gaps = whole.map(({ entry, day }) => {
        const gap = daysBetween(lastSeen.get(entry.id) ?? "2000-01-01", day);
        lastSeen.set(entry.id, day);
        return gap;
      });
      expect(Math.min(...gaps)).toBeGreaterThan(365);
    }),
    { numRuns: 30 },
  );
});
