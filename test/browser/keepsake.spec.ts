import { imageForm } from "../support/pictures";
import { playToday } from "../support/play";
import { expect, test } from "./support/fixtures";

async function reveal({ noor, sam }, mine, theirs) {
  const { data } = await playToday(noor, mine);
  await playToday(sam, theirs);
  await noor.post(`/rituals/${data.id}/seen`);
}

test("acceptance 12: empty state", async ({ couple: { noor, sam } }) => {
  await playToday(sam);
  for (const { page } of [noor, sam]) await page.getByRole("tab", { name: "Keepsake" }).click();
  await expect(sam.page.getByText(/first memory whenever Noor plays/)).toBeVisible();
  await expect(noor.page.getByText(/Play today’s ritual together/)).toBeVisible();

  await noor.page.getByRole("button", { name: "Play today’s ritual" }).click();
  await expect(noor.page).toHaveURL(`/ritual/${(await noor.home()).ritual.id}`);
});

test("a ritual’s card spoils nothing until that person has opened it", async ({ couple }) => {
  const { noor, sam } = couple;
  await reveal(couple, [..."AAAAA"], [..."AAABB"]);
  const { id, title, prompts } = (await sam.get(`/rituals/${(await sam.home()).ritual.id}`)).data;
  for (const { page } of [noor, sam]) await page.getByRole("tab", { name: "Keepsake" }).click();

  const matched = prompts.slice(0, 3).map((prompt) => prompt.optionA);
  await expect(noor.page.getByRole("button", { name: title })).toHaveAccessibleName(
    `Matched picks ${title} ${matched.join(" · ")}`,
  );
  const sealed = sam.page.getByRole("button", { name: title });
  await expect(sealed).toHaveAccessibleName(`${title} Ready to open`);
  await sam.page.getByRole("tab", { name: "Weeks" }).click();
  await expect(sealed).toHaveAccessibleName(`This week 1 – 7 March ${title} 1 ritual`);

  await sam.page.getByRole("tab", { name: "Memories" }).click();
  await sealed.click();
  await expect(sam.page).toHaveURL(`/reveal/${id}`);
});

test("memories, weeks and years hold a history that spans a new year", async ({
  server,
  openPhone,
}) => {
  await server.setClock("2026-12-27T12:00:00Z");
  const pair = await server.pair();
  const { noor, sam } = pair;
  await reveal(pair, ["The late train"], ["The long call"]);
  const note = await sam.post("/notes", { body: "Still you.", openAt: "2026-12-28T08:00:00Z" });
  for (let day = 0; day < 10; day++) {
    await server.advance({ days: 1 });
    await reveal(pair);
  }
  await noor.post(`/notes/${note.data.id}/open`);
  await server.sql`update couples set points = 99 where id = ${pair.id}`;
  const moment = await noor.post("/moments", { prompt: "Your view right now" });
  for (const one of [noor, sam])
    await one.post(`/moments/${moment.data.id}/photos`, await imageForm());

  const { page } = await openPhone({ person: noor, path: "/keepsake" });
  const button = (name) => page.getByRole("button", { name });
  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
  await expect(page.getByRole("img", { name: "Sam’s photo" })).toBeVisible();
  await expect(page.getByText("Your first bloom")).toBeVisible();
  await expect(button("A note from Sam")).toContainText("Still you.");
  await button("A note from Sam").hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 800);
      return page.getByRole("heading", { name: "Sunday 27 December 2026" }).isVisible();
    })
    .toBe(true);
  await expect(button("The late train")).toContainText("The long call");

  await page.getByRole("tab", { name: "Weeks" }).click();
  await expect(button("Week 53")).toContainText("7 rituals");
  await button("Week 53").click();
  await expect(page.getByRole("heading", { level: 1 })).toHaveText(/^28 Dec.* 3 Jan/);
  await expect(page.getByRole("heading", { level: 2 }).first()).toHaveText("Sunday 3 January");
  await expect(page.getByText("Milestone", { exact: true })).toBeVisible();
  await button(/^Back$/).click();

  await page.getByRole("tab", { name: "Year" }).click();
  await expect(button(/^January/)).toContainText("6 rituals");
  await expect(button(/^January/)).toContainText("Your first bloom");
  await button("Earlier year").click();
  await expect(button(/^December/)).toContainText("5 rituals");
  await button(/^December/).click();
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("December 2026");
});

test("weeks that lie months apart all load, though they fill no screen", async ({
  server,
  openPhone,
}) => {
  const pair = await server.pair();
  for (let visit = 0; visit < 3; visit++) {
    await reveal(pair);
    await server.advance({ days: 49 });
  }
  const { page } = await openPhone({ person: pair.noor, path: "/keepsake" });
  await page.getByRole("tab", { name: "Weeks" }).click();
  await expect(page.getByRole("button", { name: "1 ritual" })).toHaveText([
    /Week 23/,
    /Week 16/,
    /Week 9/,
  ]);
});
