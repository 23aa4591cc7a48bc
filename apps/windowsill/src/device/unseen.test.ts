import { expect, test } from "vitest";
import { id, sampleHome, sampleNotice, sampleRitual } from "../../../../test/support/sampleReplies";
import { badgeCount, unseenAlerts } from "./unseen";

const busyHome = sampleHome({
  notices: [
    sampleNotice("nudge", 5, "🌻"),
    sampleNotice("doodle", 6),
    sampleNotice("bloom", 7, "1"),
  ],
  earlier: sampleRitual({ id: id(8), status: "ready" }),
});

test("a nudge, a doodle and a reveal are worth an alert", () => {
  expect(unseenAlerts(busyHome, []).map(({ body }) => body)).toEqual([
    "Ben is thinking of you 🌻",
    "Ben drew you something.",
    "Ben has played too. It’s ready to open.",
  ]);
});

test("a muted topic raises none, but still counts on the badge", () => {
  expect(unseenAlerts(busyHome, ["nudges", "rituals"])).toMatchObject([{ kind: "doodle" }]);
  expect(badgeCount(busyHome)).toBe(4);
});

test("an unplayed ritual is nothing owed", () => {
  const home = sampleHome({ ritual: sampleRitual({ status: "partner_played" }) });
  expect(unseenAlerts(home, [])).toEqual([]);
  expect(badgeCount(home)).toBe(0);
});
