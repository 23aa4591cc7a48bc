import { imageForm } from "./pictures";
import { playToday } from "./play";

const created = async (reply) => (await reply).data;

/**
 * Gives a couple one of everything by Ana, both sealed and open, over a Monday and a Tuesday.
 * Each of her texts holds the word "hers", and each of Ben's "his".
 */
export async function furnish(server, { ana, ben }) {
  const inHours = (hours) => new Date(+server.clock.now() + hours * 3_600_000).toISOString();
  const postPhoto = async (person, { id }) =>
    created(person.post(`/moments/${id}/photos`, await imageForm()));

  const revealedRitual = await created(playToday(ana));
  await playToday(ben);
  await ana.put(`/rituals/${revealedRitual.id}/line`, { text: "A line of hers" });
  await ben.put(`/rituals/${revealedRitual.id}/line`, { text: "A line of his" });
  const revealedMoment = await created(ana.post("/moments", { prompt: "A prompt of hers" }));
  const revealedPhoto = await postPhoto(ana, revealedMoment);
  await postPhoto(ben, revealedMoment);
  const dueNote = await created(ana.post("/notes", { body: "A note of hers", openAt: inHours(1) }));

  server.advance({ days: 1 });
  const { ritual: sealedRitual } = await ana.home();
  await ana.post(`/rituals/${sealedRitual.id}/answers`, {
    values: ["A"],
    because: "A reason of hers",
  });
  const openMoment = await created(ana.post("/moments", { prompt: "Another prompt of hers" }));
  return {
    revealedRitual,
    revealedMoment,
    revealedPhoto,
    dueNote,
    sealedRitual,
    openMoment,
    sealedPhoto: await postPhoto(ana, openMoment),
    sealedNote: await created(ana.post("/notes", { body: "A secret of hers", openAt: inHours(5) })),
    doodle: await created(ana.post("/doodles", await imageForm())),
    date: await created(
      ana.post("/dates", { title: "The ferry", date: "2025-06-01", yearly: true }),
    ),
  };
}
