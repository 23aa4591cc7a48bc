import { datesApi } from "@windowsill/shared/dates";
import { doodlesApi } from "@windowsill/shared/doodles";
import { homeApi } from "@windowsill/shared/home";
import { notesApi } from "@windowsill/shared/notes";
import { pairingApi } from "@windowsill/shared/pairing";
import { formatISO } from "date-fns/formatISO";
import { drawDoodle } from "./doodles";
import { giveGifts } from "./gifts";
import { answer, playRitual, todaysRitual } from "./rituals";
import type { Stage } from "./stage";
import { dates, sealedNote } from "./words";

const DAYS_TOGETHER_BEFORE_PAIRING = 680;

interface Story {
  days: number;
  names: [string, string];
  timezone: string;
}

function dayOf(stage: Stage, daysAgo: number): string {
  return formatISO(stage.timeAt(daysAgo, 12), { representation: "date" });
}

/** A busy day here and there, which the streak holds through, and a long weekend each season. */
function isDayOff(day: number): boolean {
  return day % 13 === 11 || day % 87 >= 84;
}

async function pair(stage: Stage, { days, names, timezone }: Story): Promise<string> {
  const [first, second] = stage.people;
  stage.goTo(stage.timeAt(days, 7));
  const startDate = dayOf(stage, days + DAYS_TOGETHER_BEFORE_PAIRING);
  const { id, inviteCode: code } = await first.call(pairingApi.start, {
    body: { displayName: names[0], timezone, startDate },
  });
  await second.call(pairingApi.join, { body: { code, displayName: names[1], timezone } });
  for (const { daysAgo, ...entry } of dates) {
    await second.call(datesApi.add, { body: { ...entry, date: dayOf(stage, daysAgo) } });
  }
  return id;
}

/** The past is all read. Today the second has left the first an answer, a doodle and a note. */
async function arriveInPresent(stage: Stage, { days }: Story): Promise<void> {
  stage.goToPresent();
  for (const person of stage.people) {
    const { notices } = await person.call(homeApi.read);
    for (const notice of notices) await person.call(homeApi.dismiss, { body: notice });
  }
  const [, second] = stage.people;
  await answer(stage, 1, await todaysRitual(second), days);
  await second.call(doodlesApi.send, { image: await drawDoodle(1) });
  const openAt = stage.timeAt(-2, 8).toISOString();
  await second.call(notesApi.send, { body: { body: sealedNote, openAt } });
}

/** Pairs the two on the stage and plays out their days, up to now. Gives the couple's id. */
export async function liveHistory(stage: Stage, story: Story): Promise<string> {
  const id = await pair(stage, story);
  for (let day = 0; day < story.days; day++) {
    if (isDayOff(day)) continue;
    const daysAgo = story.days - day;
    stage.goTo(stage.timeAt(daysAgo, 8 + (day % 9), (day * 17) % 60));
    await playRitual(stage, day);
    await giveGifts(stage, day, daysAgo);
  }
  await arriveInPresent(stage, story);
  return id;
}
