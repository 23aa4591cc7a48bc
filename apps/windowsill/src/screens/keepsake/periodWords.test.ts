import { expect, test } from "vitest";
import { countLabels, spanTitle, weekName } from "./periodWords";

test.each([
  ["2027-03-01", "2027-03-07", "1 – 7 March"],
  ["2027-03-29", "2027-04-04", "29 March – 4 April"],
  ["2026-03-02", "2026-03-08", "2 – 8 March 2026"],
  ["2026-12-28", "2027-01-03", "28 Dec 2026 – 3 Jan 2027"],
  ["2027-02-01", "2027-02-28", "February 2027"],
])("%s to %s is called %s", (from, to, title) => {
  expect(spanTitle({ from, to }, "2027-06-01")).toBe(title);
});

test("a week is this week through to its Sunday", () => {
  const week = { week: "2027-W09", from: "2027-03-01", to: "2027-03-07" };
  expect(weekName(week, "2027-03-07")).toBe("This week");
  expect(weekName(week, "2027-03-08")).toBe("Week 9");
});

test("counts never mention what didn’t happen", () => {
  const counts = { ritual: 1, match: 2, photo: 0, note: 3, bloom: 0, milestone: 0 };
  const labels = countLabels(counts).map(({ label }) => label);
  expect(labels).toEqual(["1 ritual", "2 matches", "3 notes"]);
});
