import { expect, test } from "vitest";
import { stateAt } from "./noteState";

const openAt = "2027-03-01T13:00:00Z";

test.each([
  ["sealed", "2027-03-01T12:59:59Z", false, "sealed"],
  ["sealed", openAt, false, "due"],
  ["sealed", "2030-01-01T00:00:00Z", true, "sealed"],
  ["due", openAt, true, "due"],
  ["opened", openAt, false, "opened"],
])("a %s note at %s, world closed %s, is %s", (state, now, closed, shown) => {
  expect(stateAt({ state, openAt }, new Date(now), closed)).toBe(shown);
});
