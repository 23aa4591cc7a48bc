import { maxLength } from "@windowsill/shared/limits";
import { bank } from "../../../../apps/backend/src/prompts/bank";

const PROSE =
  "When you met my late train with soup, and we walked home the long way round in the rain. ";

export const NAMES = ["Maximiliana Wolfeschlegelstein", "Bartholomew Montgomery-Okonkwo"];

/** A text of each kind that people write, at its limit. */
export const longest = Object.fromEntries(
  Object.entries(maxLength).map(([kind, length]) => [kind, `${"".padEnd(length - 1, PROSE)}!`]),
);

const longestOf = (entries, field) =>
  entries.map((entry) => entry[field]).sort((a, b) => b?.length - a?.length)[0];

/** Rewords today's ritual with the longest title, prompt and options that the bank has. */
export async function lengthenRitual(server, person) {
  const { id, type } = (await person.home()).ritual;
  const entries = bank[type];
  const everyPrompt = entries.flatMap(({ prompts }) => prompts);
  const [first, ...others] = structuredClone(entries[0].prompts);
  for (const field of ["text", "optionA", "optionB"]) first[field] = longestOf(everyPrompt, field);
  const prompts = [first, ...others];
  await server.sql`
    update rituals set title = ${longestOf(entries, "title")}, talk = ${longestOf(entries, "talk")},
      prompts = ${server.sql.json(prompts)} where id = ${id}`;
  return { id, prompts };
}
