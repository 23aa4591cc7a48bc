import { expect, test } from "vitest";
import { formatCountdown } from "./countdown";

test.each([
  ["2027-03-01T12:00:00.200Z", "1 s"],
  ["2027-03-01T12:59:58Z", "59 min 58 s"],
  ["2027-03-01T13:00:00Z", "1 h"],
  ["2027-03-02T11:59:59Z", "23 h 59 min"],
  ["2027-03-02T12:05:00Z", "1 day"],
  ["2028-03-01T16:30:00Z", "366 days 4 h"],
  ["2027-03-01T11:00:00Z", "1 s"],
])("until %s is %s", (until, words) => {
  expect(formatCountdown(until, new Date("2027-03-01T12:00:00Z"))).toBe(
    words.replace(/(\d) /g, "$1\u00a0"),
  );
});
