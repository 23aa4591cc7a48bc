import { doodlesApi } from "@windowsill/shared/doodles";
import { homeApi } from "@windowsill/shared/home";
import { momentsApi } from "@windowsill/shared/moments";
import { notesApi } from "@windowsill/shared/notes";
import { nudgesApi } from "@windowsill/shared/nudges";
import { inRotation } from "./chance";
import { drawDoodle } from "./doodles";
import { drawPhoto, moments } from "./photos";
import type { Person, Stage } from "./stage";
import { notes } from "./words";

interface Occasion {
  stage: Stage;
  daysAgo: number;
  /** How many times this gift has been given before. */
  turn: number;
  from: Person;
  to: Person;
}

async function sendDoodle({ from, turn }: Occasion): Promise<void> {
  await from.call(doodlesApi.send, { image: await drawDoodle(turn) });
}

async function nudgeAndTap({ from, to, turn }: Occasion): Promise<void> {
  await from.call(nudgesApi.send, { body: { emoji: inRotation(["☕", null, "🌙"], turn) } });
  await to.call(homeApi.tapPlant);
}

async function shareMoment({ from, to, turn }: Occasion): Promise<void> {
  const { prompt, scenes } = inRotation(moments, turn);
  const { id } = await from.call(momentsApi.start, { body: { prompt } });
  await from.call(momentsApi.postPhoto, { id, image: await drawPhoto(scenes[0], turn) });
  await to.call(momentsApi.postPhoto, { id, image: await drawPhoto(scenes[1], turn + 1) });
}

async function passNote({ stage, daysAgo, from, to, turn }: Occasion): Promise<void> {
  const openAt = stage.timeAt(daysAgo, 19).toISOString();
  const { id } = await from.call(notesApi.send, {
    body: { body: inRotation(notes, turn), openAt },
  });
  stage.goTo(stage.timeAt(daysAgo, 19, 25));
  await to.call(notesApi.open, { id });
}

// Each first comes up within three days, so that a short history has some of everything.
const habits = [
  { firstDay: 0, every: 16, give: sendDoodle },
  { firstDay: 1, every: 9, give: nudgeAndTap },
  { firstDay: 1, every: 28, give: shareMoment },
  { firstDay: 2, every: 26, give: passNote },
];

/** Gives whatever falls on this day of the history. The two take turns. */
export async function giveGifts(stage: Stage, day: number, daysAgo: number): Promise<void> {
  for (const { firstDay, every, give } of habits) {
    if (day % every !== firstDay) continue;
    const turn = Math.floor(day / every);
    const [from, to] = [inRotation(stage.people, turn), inRotation(stage.people, turn + 1)];
    await give({ stage, daysAgo, turn, from, to });
  }
}
