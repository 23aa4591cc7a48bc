import { homeApi } from "@windowsill/shared/home";
import { type Ritual, ritualsApi } from "@windowsill/shared/rituals";
import answers from "./answers.json" with { type: "json" };
import { happens, inRotation } from "./chance";
import type { Person, Stage } from "./stage";
import { becauses, lines } from "./words";

const writtenAnswers: Record<string, string[]> = answers;
const UNWRITTEN = "This one needs a long walk. Ask me on the next one.";

export async function todaysRitual(person: Person): Promise<Ritual> {
  const { ritual } = await person.call(homeApi.read);
  return person.call(ritualsApi.read, { id: ritual.id });
}

export async function answer(
  stage: Stage,
  seat: 0 | 1,
  ritual: Ritual,
  day: number,
): Promise<void> {
  const values = ritual.prompts.map(({ id }, card) => {
    if (ritual.type === "question") return writtenAnswers[id]?.[seat] ?? UNWRITTEN;
    const differs = seat === 1 && happens(0.4, "differ", day, card);
    return happens(0.5, "choose", day, card) === differs ? "B" : "A";
  });
  const explains = ritual.type === "wyr" && happens(0.4, "because", day, seat);
  const because = explains ? inRotation(becauses, day + seat * 3) : null;
  await stage.people[seat].call(ritualsApi.answer, { id: ritual.id, body: { values, because } });
}

/** Both play, both open the reveal, and now and then they write under it. */
export async function playRitual(stage: Stage, day: number): Promise<void> {
  const ritual = await todaysRitual(stage.people[0]);
  const { id } = ritual;
  await answer(stage, 0, ritual, day);
  await answer(stage, 1, ritual, day);
  for (const [seat, person] of stage.people.entries()) {
    await person.call(ritualsApi.markSeen, { id });
    const text = day % 3 === 0 && inRotation(lines, day / 3)[seat];
    if (text) await person.call(ritualsApi.setLine, { id, body: { text } });
  }
}
