import { expect, test } from "vitest";
import { sampleHome } from "../../../../../test/support/sampleReplies";
import { cardWords, nudgeWords, streakWords, whenDrawn } from "./homeWords";

const january = (day, hour) => new Date(2027, 0, day, hour);
const now = january(8, 20);

test("a streak of none is a beginning, with no number", () => {
  expect([0, 1, 12].map(streakWords)).toEqual(["A new day", "1 day", "12 days"]);
});

test.each([
  [january(9, 0), "The next one comes at midnight."],
  [january(10, 0), "The next one comes tomorrow at midnight."],
  [january(8, 21), "The next one comes today at 9:00 pm."],
  [january(9, 8), "The next one comes tomorrow at 8:00 am."],
  [january(8, 0), "The next one is on its way."],
])("the next ritual is given in the viewer’s time: %s", (nextDayAt, detail) => {
  const home = sampleHome({ nextDayAt: nextDayAt.toISOString() });
  expect(cardWords("seen", home, now).detail).toBe(detail);
});

test("a nudge from an earlier day isn’t passed off as new", () => {
  const words = (at, detail) => nudgeWords("Ben", { at: at.toISOString(), detail }, now);
  expect(words(january(8, 7), null)).toBe("Ben is thinking of you");
  expect(words(january(4, 7), "🌙")).toBe("Ben was thinking of you 🌙");
});

test.each([
  [january(8, 7), "This morning"],
  [january(8, 12), "This afternoon"],
  [january(8, 18), "This evening"],
  [january(7, 23), "Yesterday"],
  [january(2, 9), "2 January"],
  [new Date(2026, 0, 2), "2 January 2026"],
])("a doodle from %s was drawn “%s”", (drawnAt, words) => {
  expect(whenDrawn(drawnAt.toISOString(), now)).toBe(words);
});
