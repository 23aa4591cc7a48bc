import { playToday } from "../support/play";
import { expect, test } from "./support/fixtures";
import {
  button,
  heading,
  pick,
  playPicks,
  press,
  SEALED,
  todaysRitual,
  words,
} from "./support/ritualSteps";

const narration = ({ page }) => page.getByRole("main").getByRole("status").last();
const lineField = ({ page }) => page.getByRole("textbox", { name: "Your line" });

test("acceptance 3: sealed ritual", async ({ couple: { noor, sam } }) => {
  const { id, prompts } = await playPicks(noor, "AAAAA");
  await expect(heading(noor, SEALED)).toBeVisible();
  await expect(words(sam, "Noor has sealed theirs.")).toBeVisible();

  await sam.page.goto(`/reveal/${id}`);
  await expect(heading(sam, "Still sealed")).toBeVisible();
  for (const { optionA } of prompts)
    await expect(sam.page.locator("body")).not.toContainText(optionA);

  await press(sam, "Go to the ritual");
  await pick(sam, prompts, "ABAAB");
  await press(sam, "Seal my picks");
  for (const phone of [noor, sam]) {
    await expect(button(phone, "Break the seal")).toBeVisible();
    await press(phone, "Skip");
    await expect(heading(phone, "3 of 5 match")).toBeVisible();
    for (const place of [0, 2, 3]) {
      await expect(words(phone, `Both · ${prompts[place].optionA}`)).toBeVisible();
    }
  }
  for (const { optionA, optionB } of [prompts[1], prompts[4]]) {
    await expect(noor.page.getByRole("list")).toContainText(`You · ${optionA}Sam · ${optionB}`);
    await expect(sam.page.getByRole("list")).toContainText(`You · ${optionB}Noor · ${optionA}`);
  }
});

test("five picks turn one at a time, narrated, with the count last", async ({
  server,
  openPhone,
}) => {
  const pair = await server.pair();
  const { prompts } = (await playToday(pair.noor, [..."AAAAA"])).data;
  await playToday(pair.sam, [..."BBBBB"]);
  const noor = await openPhone({ person: pair.noor });

  await press(noor, "Break the seal");
  for (const [place, { optionA, optionB }] of prompts.entries()) {
    await expect(narration(noor)).toContainText(`You chose: ${optionA}. Sam chose: ${optionB}`);
    await expect(heading(noor, "Five things to discover")).toBeHidden();
    await press(noor, place < 4 ? "Next" : "See them together");
  }
  await expect(heading(noor, "Five things to discover")).toBeVisible();

  await press(noor, "Close");
  await press(noor, "See it again");
  await expect(heading(noor, "Talk about it")).toBeVisible();
  await press(noor, "Replay");
  await expect(heading(noor, prompts[0].text)).toBeVisible();
});

test("a would-you-rather reveals both choices and the “because”", async ({ couple, server }) => {
  const { noor, sam } = couple;
  await server.advance({ days: 1 });
  const { prompts, title } = await todaysRitual(noor);
  for (const phone of [noor, sam]) {
    await expect(heading(phone, title)).toBeVisible();
    await press(phone, "Play");
  }
  await pick(noor, prompts, "A");
  await noor.page.getByRole("textbox", { name: "Because…" }).fill("Think of the <b>view</b>");
  await press(noor, "Seal my answer");
  await pick(sam, prompts, "B");
  await press(sam, "Seal my answer");

  await press(sam, "Break the seal");
  await expect(narration(sam)).toContainText(`Noor chose: ${prompts[0].optionA}`);
  await expect(words(sam, "Think of the <b>view</b>")).toBeVisible();
  await press(sam, "Talk about it");
  await press(noor, "Skip");
  for (const phone of [noor, sam]) await expect(heading(phone, "One of each")).toBeVisible();
});

test("the weekly question counts what is typed and reveals both texts", async ({
  couple,
  server,
}) => {
  const { noor, sam } = couple;
  await server.advance({ days: 6 });
  async function answer(phone, text) {
    await phone.page.getByRole("textbox", { name: "Your answer" }).fill(text);
    await press(phone, "Seal my answer");
  }
  for (const phone of [noor, sam]) {
    await expect(words(phone, "Today · Weekly question")).toBeVisible();
    await press(phone, "Play");
  }

  await answer(noor, "  ");
  await expect(words(noor, "Your answer can’t be blank.")).toBeVisible();
  await answer(noor, "🌱".repeat(501));
  await expect(words(noor, "501 of 500")).toBeVisible();
  await expect(words(noor, "Your answer can be up to 500 characters.")).toBeVisible();
  await answer(noor, "When you met my train");
  await answer(sam, "حين بقيت معي");

  await Promise.all([noor, sam].map((phone) => press(phone, "Break the seal")));
  for (const phone of [noor, sam]) {
    await expect(words(phone, "When you met my train")).toBeVisible();
    await expect(words(phone, "حين بقيت معي")).toBeVisible();
  }
});

test("a line is added, edited and removed live, and its draft is kept", async ({
  server,
  openPhone,
}) => {
  const pair = await server.pair();
  await playToday(pair.noor);
  const path = `/reveal/${(await playToday(pair.sam)).data.id}`;
  const [noor, sam] = await Promise.all(
    [pair.noor, pair.sam].map((person) => openPhone({ person, path })),
  );
  for (const phone of [noor, sam]) await press(phone, "Skip");

  await lineField(noor).fill("The burnt pancakes");
  await expect.poll(noor.home).toMatchObject({ ritual: { status: "seen" } });
  await noor.page.reload();
  await press(noor, "Keep this line");
  await expect(words(sam, "The burnt pancakes")).toBeVisible();

  await press(noor, "Edit your line");
  await lineField(noor).fill("The missed ferry");
  await lineField(noor).press("Enter");
  await expect(words(sam, "The missed ferry")).toBeVisible();
  await expect(words(sam, "The burnt pancakes")).toBeHidden();

  await press(noor, "Remove your line");
  await press(noor, "Remove");
  await expect(words(sam, "The missed ferry")).toBeHidden();
  await expect(lineField(noor)).toHaveValue("");
});

test("after the partner’s account is deleted, your half is read-only", async ({
  server,
  openPhone,
}) => {
  const pair = await server.pair();
  await playToday(pair.sam);
  const { title, prompts } = (await playToday(pair.noor)).data;
  await server.advance({ days: 1 });
  await pair.sam.home();
  await pair.sam.delete("/me");
  const noor = await openPhone({ person: pair.noor, path: `/rituals?coupleId=${pair.id}` });

  await noor.page.getByRole("button", { name: `${title} 1 Mar` }).click();
  await expect(heading(noor, "Your half")).toBeVisible();
  await expect(words(noor, `You · ${prompts[0].optionA}`)).toBeVisible();
  await expect(lineField(noor)).toBeHidden();

  await press(noor, "Close");
  await press(noor, /2 Mar/);
  await expect(words(noor, "This world has closed, so it can no longer be played.")).toBeVisible();
});
