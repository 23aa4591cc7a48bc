import type { Bank } from "../domain/schedule";
import picks from "./picks.json" with { type: "json" };
import questions from "./questions.json" with { type: "json" };
import wouldYouRathers from "./would-you-rather.json" with { type: "json" };

export const bank: Bank = {
  picks: picks.map(({ picks: cards, ...entry }) => ({
    ...entry,
    prompts: cards.map((card, index) => ({ id: `${entry.id}.${index + 1}`, ...card })),
  })),
  wyr: wouldYouRathers.map(({ text, optionA, optionB, ...entry }) => ({
    ...entry,
    prompts: [{ id: entry.id, text, optionA, optionB }],
  })),
  question: questions.map(({ text, ...entry }) => ({
    ...entry,
    prompts: [{ id: entry.id, text, optionA: null, optionB: null }],
  })),
};
