import { expect, test } from "vitest";
import { momentAt } from "./momentView";

const expiresAt = "2027-03-02T12:00:00Z";

test.each([
  ["open", "2027-03-02T11:59:59Z", { state: "open", partnerPosted: true }],
  ["open", expiresAt, { state: "expired", partnerPosted: false }],
  ["revealed", expiresAt, { state: "revealed", partnerPosted: true }],
])("a moment read as %s is shown at %s as %o", (state, now, shown) => {
  expect(momentAt({ state, expiresAt, partnerPosted: true }, new Date(now))).toMatchObject(shown);
});
