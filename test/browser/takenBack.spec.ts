import { imageForm } from "../support/pictures";
import { playToday } from "../support/play";
import { expect, test } from "./support/fixtures";
import { press } from "./support/ritualSteps";

const WORDS = "Look under the blue mug.";

/** How many images the phone has saved for this person. */
function savedImages({ page, id }) {
  return page.evaluate(async (name) => {
    const resultOf = (request) =>
      new Promise((resolve) => request.addEventListener("success", () => resolve(request.result)));
    const database = await resultOf(indexedDB.open(name));
    return resultOf(database.transaction("images").objectStore("images").count());
  }, `windowsill.cached-images.${id}`);
}

test("a deleted doodle and photo leave the partner’s phone", async ({ server, openPhone }) => {
  const pair = await server.pair();
  const doodle = (await pair.noor.post("/doodles", await imageForm())).data;
  const moment = (await pair.noor.post("/moments", { prompt: "Your sky" })).data;
  const photos = `/moments/${moment.id}/photos`;
  for (const person of [pair.noor, pair.sam]) await person.post(photos, await imageForm());
  const sam = await openPhone({ person: pair.sam });
  await press(sam, /^Photo/);
  await expect(sam.page.getByRole("img", { name: "Noor’s photo" })).toBeVisible();
  await expect.poll(() => savedImages(sam)).toBe(3);
  await press(sam, "Back");

  await pair.noor.delete(`/doodles/${doodle.id}`);
  await expect.poll(() => savedImages(sam)).toBe(2);
  await pair.noor.delete(photos);
  await expect.poll(() => savedImages(sam)).toBe(0);
  await press(sam, /^Photo/);
  await expect(sam.page.getByText("Photo removed")).toBeVisible();
  await expect(sam.page.getByRole("img", { name: "Your photo" })).toBeVisible();
});

test("a note that is deleted while it is being read goes", async ({ server, openPhone }) => {
  const { noor, sam } = await server.pair();
  const { id } = (await noor.post("/notes", { body: WORDS, openAt: "2027-03-01T13:00:00Z" })).data;
  await server.advance({ hours: 2 });
  const { page } = await openPhone({ person: sam, path: `/notes/${id}` });
  await expect(page.getByText(WORDS)).toBeVisible();

  await noor.delete(`/notes/${id}`);
  await expect(page.getByText("This note isn’t here any more")).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(WORDS);
});

test("a line can be removed from an old keepsake", async ({ server, openPhone }) => {
  const { noor, sam, id: coupleId } = await server.pair();
  await playToday(sam);
  const { id } = (await playToday(noor)).data;
  await noor.put(`/rituals/${id}/line`, { text: WORDS });
  await sam.post("/couples/leave");
  const phone = await openPhone({ person: noor, path: `/reveal/${id}?coupleId=${coupleId}` });

  await press(phone, "Remove your line");
  await press(phone, "Remove");
  await expect(phone.page.getByText(WORDS)).toHaveCount(0);
  expect((await sam.get(`/rituals/${id}/reveal`)).data.theirs.line).toBeNull();
});
