import { describe, expect, test } from "vitest";
import { bank } from "./bank";

const entries = Object.values(bank).flat();
const prompts = entries.flatMap((entry) => entry.prompts);

const longerThan = (max, texts) => texts.filter((text) => text.length > max || text.trim() === "");

function repeatsIn(texts) {
  const plain = texts.map((text) => text.toLowerCase().replace(/[^\p{L}\d]/gu, ""));
  return texts.filter((_, index) => plain.indexOf(plain[index]) !== index);
}

describe.each([
  { type: "picks", least: 160, cards: 5, text: 56, option: 26 },
  { type: "wyr", least: 160, cards: 1, text: 110, option: 64 },
  { type: "question", least: 55, cards: 1, text: 120, option: 0 },
])("$type", ({ type, least, cards, text, option }) => {
  test("there are enough for a year, with gentle ones to start on", () => {
    expect(bank[type].length).toBeGreaterThanOrEqual(least);
    expect(bank[type].filter(({ gentle }) => gentle).length).toBeGreaterThan(least / 5);
    expect(bank[type].filter((entry) => entry.prompts.length !== cards)).toEqual([]);
  });

  test("every text fits its card", () => {
    const own = bank[type].flatMap((entry) => entry.prompts);
    const options = own.flatMap(({ optionA, optionB }) => (option ? [optionA, optionB] : []));
    expect(
      longerThan(
        28,
        bank[type].map(({ title }) => title),
      ),
    ).toEqual([]);
    expect(
      longerThan(
        110,
        bank[type].map(({ talk }) => talk),
      ),
    ).toEqual([]);
    expect(
      longerThan(
        text,
        own.map((prompt) => prompt.text),
      ),
    ).toEqual([]);
    expect(longerThan(option, options)).toEqual([]);
  });
});

test("ids are unique slugs", () => {
  expect(repeatsIn(entries.map(({ id }) => id))).toEqual([]);
  expect(entries.filter(({ id }) => !/^[a-z\d]+(-[a-z\d]+)*$/.test(id))).toEqual([]);
});

test("no title, prompt, pair of options or talk line stands twice", () => {
  const pairs = prompts.flatMap(({ optionA, optionB }) =>
    optionA ? [optionA, optionB].sort().join(" or ") : [],
  );
  expect(repeatsIn(entries.map(({ title }) => title))).toEqual([]);
  expect(
    repeatsIn([...prompts.map(({ text }) => text), ...entries.map(({ talk }) => talk)]),
  ).toEqual([]);
  expect(repeatsIn(pairs)).toEqual([]);
});
