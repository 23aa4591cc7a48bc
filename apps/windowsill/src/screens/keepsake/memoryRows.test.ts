import { expect, test } from "vitest";
import { dayHeading, memoryRows } from "./memoryRows";

const match = { kind: "match", day: "2027-03-01", ritualId: "picks" };
const ritual = { kind: "ritual", day: "2027-03-01", ritualId: "picks", seen: true };

test("a ritual and its match are one card, in either order", () => {
  const card = [{ memory: ritual, startsDay: true, isMatch: true }];
  expect(memoryRows([match, ritual])).toEqual(card);
  expect(memoryRows([ritual, match])).toEqual(card);
});

test("a match marks neither an unopened ritual nor another one", () => {
  const rows = memoryRows([match, { ...ritual, seen: false }, { ...ritual, ritualId: "other" }]);
  expect(rows.map((row) => row.isMatch)).toEqual([false, false]);
});

test("only a day’s first card carries its heading", () => {
  const notes = ["2027-03-02", "2027-03-02", "2027-03-01"].map((day) => ({ kind: "note", day }));
  expect(memoryRows(notes).map((row) => row.startsDay)).toEqual([true, false, true]);
});

test.each([
  ["2027-01-03", "Today"],
  ["2027-01-02", "Yesterday"],
  ["2027-01-01", "Friday 1 January"],
  ["2026-12-29", "Tuesday 29 December 2026"],
])("on 3 January 2027, %s is headed %s", (day, heading) => {
  expect(dayHeading(day, "2027-01-03")).toBe(heading);
});
