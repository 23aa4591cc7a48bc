import { playToday } from "../support/play";
import { expect, test } from "./support/fixtures";
import {
  button,
  heading,
  option,
  pick,
  press,
  SEALED,
  todaysRitual,
  words,
} from "./support/ritualSteps";

test("picks can be swiped, changed and left half-way, and are hidden once sealed", async ({
  server,
  openPhone,
}) => {
  const noor = await openPhone({ person: (await server.pair()).noor });
  const { prompts } = await todaysRitual(noor);
  await press(noor, "Play");

  await option(noor, prompts[0], "A").hover();
  await noor.page.mouse.down();
  await noor.page.mouse.move(60, 560, { steps: 4 });
  await noor.page.mouse.up();
  await pick(noor, prompts.slice(1), "BBBB");
  await expect(option(noor, prompts[0], "A")).not.toBeChecked();

  await noor.page.reload();
  await pick(noor, prompts, "A");
  await noor.page.getByRole("button", { name: `${prompts[2].text} ${prompts[2].optionB}` }).click();
  await expect(option(noor, prompts[2], "B")).toBeChecked();
  await option(noor, prompts[2], "A").click();
  await press(noor, "Seal my picks");
  await expect(heading(noor, SEALED)).toBeVisible();
  expect((await todaysRitual(noor)).mine.values).toEqual([..."ABABB"]);

  await expect(words(noor, prompts[1].optionB)).toBeHidden();
  await press(noor, "Look at my picks");
  await expect(words(noor, prompts[1].optionB)).toBeVisible();
});

test("a ritual is played and revealed with a keyboard alone", async ({ server, openPhone }) => {
  const pair = await server.pair();
  const { id, prompts } = (await playToday(pair.sam, [..."AAABB"])).data;
  const noor = await openPhone({ person: pair.noor, reducedMotion: "reduce" });
  const { keyboard } = noor.page;
  async function tabToAndPress(control, key = "Enter") {
    const focused = () => control.evaluate((element) => element === document.activeElement);
    for (let tabs = 0; tabs < 8 && !(await focused()); tabs++) await keyboard.press("Tab");
    await expect(control).toBeFocused();
    await keyboard.press(key);
  }

  await tabToAndPress(button(noor, "Play"));
  for (const prompt of prompts) await tabToAndPress(option(noor, prompt, "A"), "Space");
  await tabToAndPress(button(noor, "Seal my picks"));
  await tabToAndPress(button(noor, "Break the seal"));
  for (const { text } of prompts) {
    await expect(heading(noor, text)).toBeVisible();
    await keyboard.press("Enter");
  }
  await expect(heading(noor, "3 of 5 match")).toBeVisible();

  await tabToAndPress(noor.page.getByRole("textbox", { name: "Your line" }), "x");
  await keyboard.press("Enter");
  const line = async () => (await pair.sam.get(`/rituals/${id}/reveal`)).data.theirs.line;
  await expect.poll(line).toBe("x");
});

test("a catch-up after a week", async ({ couple: { noor, sam }, server }) => {
  const monday = (await playToday(sam, [..."AAAAB"])).data;
  await server.advance({ days: 7 });
  await expect(words(noor, "Monday, 8 March")).toBeVisible();
  await expect(words(noor, "A new day")).toBeVisible();

  await press(noor, /1 Mar · Sam has played/);
  await pick(noor, monday.prompts, "AAAAA");
  await press(noor, "Seal my picks");
  await press(noor, "Skip");
  await expect(heading(noor, "4 of 5 match")).toBeVisible();
  await expect(button(sam, /1 Mar · Ready to open/)).toBeVisible();
  await expect(words(sam, "1 day")).toBeVisible();

  await press(noor, "Close");
  await press(noor, "All days");
  await expect(button(noor, /Mar · /)).toHaveCount(8);
  await press(noor, /4 Mar · Still open/);
  await noor.page.getByRole("radio").first().click();
  await press(noor, "Seal my answer");
  await expect(heading(noor, SEALED)).toBeVisible();
});

test("midnight with the app open", async ({ couple: { noor, sam }, server }) => {
  const monday = await todaysRitual(noor);
  await press(noor, "Play");
  await pick(noor, monday.prompts, "AB");
  await expect(words(sam, "Monday, 1 March")).toBeVisible();

  await server.setClock("2027-03-01T23:59:58Z");
  await expect(words(sam, "Today · Would you rather")).toBeVisible();
  await expect(words(sam, "Tuesday, 2 March")).toBeVisible();

  await pick(noor, monday.prompts.slice(2), "ABA");
  await press(noor, "Seal my picks");
  await expect(button(sam, /1 Mar · Noor has played/)).toBeVisible();
  expect((await noor.get(`/rituals/${monday.id}`)).data.mine.values).toEqual([..."ABABA"]);
  await press(noor, "Close");
  await expect(button(noor, "Play")).toBeVisible();
});
