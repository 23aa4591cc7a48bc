import { expect, test } from "vitest";
import { headlineOf, narrate, pairsOf } from "./story";

const choice = { id: "p", text: "Breakfast?", optionA: "Toast", optionB: "Eggs" };
const question = { id: "q", text: "Why?", optionA: null, optionB: null };
const answer = (value, because = null) => ({ values: [value], because });
const revealOf = (changes) => ({
  type: "wyr",
  prompts: [choice],
  partnerName: "Ben",
  mine: answer("A"),
  theirs: answer("B"),
  ...changes,
});

test.each([
  [{ type: "picks", prompts: Array(5).fill(choice), matches: 3 }, "3 of 5 match"],
  [{ type: "picks", prompts: Array(5).fill(choice), matches: 0 }, "Five things to discover"],
  [{ matches: 1 }, "You chose the same"],
  [{ matches: 0 }, "One of each"],
  [{ type: "picks", theirs: null, matches: null }, "Your half"],
])("headline %#", (changes, headline) => {
  expect(headlineOf(revealOf(changes))).toBe(headline);
});

test.each([
  [{ theirs: answer("A") }, "Breakfast? A match. You both chose: Toast."],
  [
    { theirs: answer("B", "Runny!") },
    "Breakfast? You chose: Toast. Ben chose: Eggs. Ben’s reason: Runny!",
  ],
  [{ type: "question", prompts: [question] }, "Why? You wrote: A. Ben wrote: B."],
])("narration %#", (changes, words) => {
  const reveal = revealOf(changes);
  expect(narrate(pairsOf(reveal)[0], reveal)).toBe(words);
});

test("the same words for a question are no match", () => {
  const reveal = revealOf({ type: "question", prompts: [question], theirs: answer("A") });
  expect(pairsOf(reveal)[0].matched).toBe(false);
});
