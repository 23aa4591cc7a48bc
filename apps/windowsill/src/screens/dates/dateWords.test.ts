import { expect, test } from "vitest";
import { daysToGo, describeDate } from "./dateWords";

test.each([
  ["2027-03-01", "Today"],
  ["2027-03-02", "Tomorrow"],
  ["2027-04-01", "31 days to go"],
  ["2028-02-29", "365 days to go"],
])("from 1 March 2027, %s is %s", (nextOn, words) => {
  expect(daysToGo(nextOn, nextOn, "2027-03-01")).toBe(words);
});

test("on the day, an anniversary says how many years it has been", () => {
  expect(daysToGo("2024-02-29", "2027-02-28", "2027-02-28")).toBe("3 years today");
});

test.each([
  ["2024-02-29", true, "2027-02-28", "Every year since 2024"],
  ["2027-06-01", true, "2027-06-01", "Every year from 2027"],
  ["2026-06-01", false, null, "Monday 1 June 2026"],
])("%s, yearly %s and next on %s, reads %s", (date, yearly, nextOn, words) => {
  expect(describeDate({ date, yearly, nextOn })).toBe(words);
});
