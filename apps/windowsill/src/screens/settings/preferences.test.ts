import { expect, test } from "vitest";
import { applyChoice, changesFor } from "./preferences";

const saved = { mutedTopics: ["notes"], reminderHour: null };

test("a choice sends only its own field, and never a topic twice", () => {
  expect(changesFor(saved, { setting: "notes", on: false })).toEqual({ mutedTopics: ["notes"] });
  expect(changesFor(saved, { setting: "reminder", hour: 0 })).toEqual({ reminderHour: 0 });
});

test("the last of several choices wins", () => {
  const choices = [
    { setting: "nudges", on: false },
    { setting: "doodles", on: false },
    { setting: "nudges", on: true },
  ];
  expect(choices.reduce(applyChoice, saved).mutedTopics).toEqual(["notes", "doodles"]);
});
