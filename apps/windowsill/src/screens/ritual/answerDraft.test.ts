import { expect, test } from "vitest";
import { answerFrom, nextOpenCard } from "./answerDraft";

test.each([
  ["-----", 0, 0],
  ["A----", 0, 1],
  ["-A-B-", 1, 2],
  ["A-BBB", 4, 1],
  ["ABABA", 1, 5],
])("with picks %s, card %i leads to page %i", (picks, from, page) => {
  const values = [...picks].map((pick) => pick.replace("-", ""));
  expect(nextOpenCard(values, from)).toBe(page);
});

test("a blank “because” is left out rather than refused", () => {
  expect(answerFrom({ values: ["A"], because: " \n" })).toEqual({ values: ["A"], because: null });
});
