import { expect, test } from "vitest";
import { id, sampleRitual } from "../../../../../test/support/sampleReplies";
import { routeTo, standingInBrief, standingOf } from "./standing";

const queued = (kind, status, ritualId = sampleRitual().id) => ({ kind, status, id: ritualId });

test.each([
  ["unplayed", queued("answer", "sending"), "unsent"],
  ["partner_played", queued("answer", "waiting"), "unsent"],
  ["unplayed", queued("answer", "refused"), "refused"],
  ["unplayed", queued("answer", "waiting", id(99)), "unplayed"],
  ["waiting", queued("answer", "waiting"), "waiting"],
  ["ready", queued("answer", "refused"), "ready"],
  ["ready", queued("seen", "waiting"), "seen"],
  ["ready", queued("line", "waiting"), "ready"],
])("%s with %o in the outbox stands as %s", (status, entry, standing) => {
  expect(standingOf(sampleRitual({ status }), [entry])).toBe(standing);
});

test("a closed world doesn’t say who played and who didn’t", () => {
  const closed = { partnerName: "Ben", readOnly: true };
  expect(standingInBrief("partner_played", closed)).toBe("Stayed sealed");
  expect(standingInBrief("waiting", closed)).toBe("Stayed sealed");
  expect(standingInBrief("ready", closed)).toBe("Ready to open");
});

test("a revealed ritual leads to its reveal, in the world that it was listed in", () => {
  expect(routeTo({ id: "r", state: "half" })).toBe("/ritual/r");
  expect(routeTo({ id: "r", state: "revealed" }, "c")).toBe("/reveal/r?coupleId=c");
});
