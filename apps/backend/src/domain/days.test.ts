import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, dayIn, startOfDay } from "./days";

test.each([
  ["America/Santiago", "2027-09-05", "2027-09-05T04:00:00.000Z"],
  ["America/Santiago", "2027-04-04", "2027-04-04T04:00:00.000Z"],
  ["America/Havana", "2027-11-07", "2027-11-07T04:00:00.000Z"],
  ["America/St_Johns", "2027-01-01", "2027-01-01T03:30:00.000Z"],
  ["Asia/Kolkata", "2027-01-01", "2026-12-31T18:30:00.000Z"],
])("in %s, %s starts at %s", (zone, day, start) => {
  expect(startOfDay(zone, day).toISOString()).toBe(start);
});

test("a day starts at the first instant that the zone's own calendar gives it", () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
  fc.assert(
    fc.property(zones, fc.nat(1500), (timeZone, offset) => {
      const day = addDays("2026-01-01", offset);
      const start = startOfDay(timeZone, day);
      const calendar = new Intl.DateTimeFormat("sv", { timeZone });
      expect([calendar.format(start), dayIn(timeZone, start)]).toEqual([day, day]);
      expect(calendar.format(+start - 1)).toBe(addDays(day, -1));
    }),
  );
});
