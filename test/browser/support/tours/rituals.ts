import { playToday } from "../../../support/play";
import { pick, SEALED, words } from "../ritualSteps";
import { lengthenRitual, longest, NAMES } from "./longest";

async function openRitual({ server, visit }, daysFromMonday) {
  await server.advance({ days: daysFromMonday });
  const { noor, sam } = await server.pair({ names: NAMES, timezone: "America/New_York" });
  const ritual = await lengthenRitual(server, noor);
  const phone = await visit({ person: noor, path: `/ritual/${ritual.id}` });
  return { ...phone, phone, ritual, sam };
}

export async function picks(tour) {
  const { phone, ritual, sam, press, show } = await openRitual(tour, 0);
  await show("card", "Five picks", "1 of 5");
  await pick(phone, ritual.prompts, "ABAAB");
  await show("last look", "Five picks", "Seal my picks");
  await press("Seal my picks");
  await show("sealed", "Your answer", SEALED);
  await press("Look at my picks");
  await show("my picks", "Your answer", "Your picks");

  await playToday(sam, [..."BBAAA"]);
  await show("ready", "Reveal", "Break the seal");
  await press("Break the seal");
  await show("difference", "Reveal", words(phone, "One to discover"));
  await press("Next");
  await show("match", "Reveal", words(phone, "A match"));
  await sam.put(`/rituals/${ritual.id}/line`, { text: longest.line });
  await press("Skip");
  await show("together", "Reveal", longest.line);
}

export async function wouldYouRather(tour) {
  const { phone, page, ritual, sam, press, show } = await openRitual(tour, 1);
  await sam.post(`/rituals/${ritual.id}/answers`, { values: ["B"], because: longest.because });
  await pick(phone, ritual.prompts, "A");
  await page.getByLabel("Because…").fill(longest.because);
  await show("form", "Would you rather", "Seal my answer");
  await press("Seal my answer");
  await press("Break the seal");
  await show("reveal", "Reveal", "You, because…");
  await press("Talk about it");
  await page.getByLabel("Your line").fill(longest.line);
  await press("Keep this line");
  await show("together", "Reveal", "Remove");
  await press("Remove your line");
  await show("remove line", "Reveal", "Remove your line?");
}

export async function question(tour) {
  const { page, sam, press, show } = await openRitual(tour, 6);
  await playToday(sam, [longest.answer]);
  await page.getByLabel("Your answer").fill(longest.answer);
  await show("form", "Weekly question", "Seal my answer");
  await press("Seal my answer");
  await press("Break the seal");
  await show("reveal", "Reveal", "Talk about it");
  await press("Talk about it");
  await show("together", "Reveal", "Replay");
}
