import { expect, test } from "vitest";
import { sampleHome } from "../../../../../test/support/sampleReplies";
import { coupleDay } from "./coupleDay";

test.each([
  ["2027-01-08T23:59:59Z", "2027-01-08"],
  ["2027-01-09T00:00:00Z", "2027-01-09"],
  ["2027-02-01T09:00:00Z", "2027-02-01"],
])("a Home saved on 8 January, read at %s, is on %s", (now, day) => {
  expect(coupleDay(sampleHome(), new Date(now))).toBe(day);
});
