import { readFile } from "node:fs/promises";
import { download, imageForm, picture } from "../support/pictures";
import { expect, test } from "./support/fixtures";
import { choosePhoto, inspect } from "./support/pictures";
import { press } from "./support/ritualSteps";

const photoButton = (page, whose) =>
  page.getByRole("button", { name: `${whose} photo, show it whole` });
const startMoment = async (person) =>
  (await person.post("/moments", { prompt: "Your sky" })).data.id;

test("acceptance 9: photo moment", async ({ couple: { noor, sam } }) => {
  await press(noor, /^Photo/);
  await press(noor, "Start a moment");
  await noor.page.getByRole("dialog").getByRole("button", { name: "Start" }).click();
  await choosePhoto(noor.page, await picture({ width: 2400, height: 1200 }).png().toBuffer());
  await press(noor, "Send this photo");
  await expect(noor.page.getByText("Only you can see yours until Sam")).toBeVisible();

  await press(sam, /^Photo/);
  const card = sam.page.getByRole("button", { name: "Your view right now" });
  await expect(card).toContainText("waiting");
  await expect(card.getByRole("img")).toHaveCount(0);
  await press(sam, "Add your photo");
  await choosePhoto(
    sam.page,
    await picture({ width: 40, height: 30, background: "transparent" }).png().toBuffer(),
  );
  await press(sam, "Send this photo");

  for (const [{ page }, partner] of [
    [noor, "Sam’s"],
    [sam, "Noor’s"],
  ]) {
    await photoButton(page, partner).hover();
    const [mine, theirs] = await Promise.all(
      ["Your", partner].map((whose) => photoButton(page, whose).boundingBox()),
    );
    expect(theirs.x).toBeGreaterThan(mine.x + mine.width);
  }
  await photoButton(sam.page, "Noor’s").click();
  await expect(sam.page.getByRole("dialog", { name: "Noor’s photo" })).toBeVisible();

  const [{ mine, theirs }] = (await sam.get("/moments")).data.moments;
  expect(await inspect(await download(sam, theirs.imageUrl))).toMatchObject({
    width: 1600,
    height: 800,
  });
  const small = await inspect(await download(sam, mine.imageUrl));
  expect(small).toMatchObject({ width: 40, height: 30 });
  expect(small.at(0.5, 0.5)).toEqual([255, 255, 255, 255]);
});

test("a late photo stays on the phone, resized, and can be saved", async ({
  server,
  openPhone,
}) => {
  const pair = await server.pair();
  const noor = await openPhone({
    person: pair.noor,
    path: `/moments/${await startMoment(pair.sam)}`,
  });
  const { page } = noor;
  await choosePhoto(page, Buffer.from("not a picture"));
  await expect(page.getByText("That file couldn’t be read as a picture.")).toBeVisible();

  await noor.goOffline();
  await choosePhoto(page, await picture({ width: 1500, height: 2000 }).png().toBuffer());
  await press(noor, "Send this photo");
  await expect(page.getByText("Your photo is in your outbox")).toBeVisible();
  await server.advance({ hours: 25 });
  await noor.goOnline();
  await expect(page.getByText("This moment closed before your photo arrived.")).toBeVisible();

  await page.goto("/moments");
  const saving = page.waitForEvent("download");
  await press(noor, "Save or share");
  const saved = await inspect(await readFile(await (await saving).path()));
  expect(saved).toMatchObject({ format: "jpeg", width: 1200, height: 1600 });
});

test("an expired moment’s photo is its sender’s alone, even to delete from a closed world", async ({
  server,
  openPhone,
}) => {
  const { noor, sam, id } = await server.pair();
  await noor.post(`/moments/${await startMoment(noor)}/photos`, await imageForm());
  await server.advance({ hours: 25 });
  await sam.post("/couples/leave");

  const phone = await openPhone({ person: noor, path: `/moments?coupleId=${id}` });
  const { page } = phone;
  await press(phone, /Only you/);
  await press(phone, "Delete my photo");
  await press(phone, "Delete it");
  await press(phone, "Back");
  await expect(page.getByText("No photo moments here")).toBeVisible();
  await expect(page.getByRole("button", { name: "Start a moment" })).toBeHidden();
});
