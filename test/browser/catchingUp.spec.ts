import { playToday } from "../support/play";
import { expect, test } from "./support/fixtures";
import { heading, pick, playPicks, press, todaysRitual, untilSaved } from "./support/ritualSteps";

test("All days pages back to the first day, which can be played", async ({ server, openPhone }) => {
  const pair = await server.pair();
  await playToday(pair.sam);
  const { prompts } = await todaysRitual(pair.noor);
  await server.advance({ days: 70 });
  expect((await pair.noor.get("/rituals")).data.nextCursor).not.toBeNull();
  const noor = await openPhone({ person: pair.noor, path: "/rituals" });
  const firstDay = noor.page.getByRole("button", { name: /\b1 Mar ·/ });

  await heading(noor, "May 2027").hover();
  const scrollOn = () => noor.page.mouse.wheel(0, 5000).then(() => firstDay.count());
  await expect.poll(scrollOn, { intervals: [100] }).toBe(1);
  await firstDay.click();
  await pick(noor, prompts, "AAAAA");
  for (const name of ["Seal my picks", "Skip", "Close"]) await press(noor, name);
  await expect(firstDay).toContainText("Opened");
  await expect(firstDay).toBeInViewport();
});

test("an answer that arrives after its screen has closed still leads to notifications", async ({
  server,
  openPhone,
}) => {
  const noor = await openPhone({ person: (await server.pair()).noor });
  await untilSaved(noor, (await todaysRitual(noor)).prompts[0].text);
  await noor.goOffline();
  await playPicks(noor, "ABABA");
  await expect(heading(noor, "Waiting to send")).toBeVisible();
  await press(noor, "Close");

  const registered = noor.page.waitForResponse(/\/push-token$/);
  await noor.goOnline();
  expect((await registered).ok()).toBe(true);
});

test("gifts from days ago wait on Home, and each dot clears when it is followed", async ({
  server,
  openPhone,
}) => {
  const pair = await server.pair();
  await pair.sam.post("/nudges", {});
  await pair.sam.post("/notes", { body: "Welcome back", openAt: "2027-03-02T08:00:00Z" });
  await server.advance({ days: 4 });
  const noor = await openPhone({ person: pair.noor });
  await expect(noor.page.getByText("Sam was thinking of you")).toBeVisible();

  await press(noor, "Read it");
  await expect(noor.page.getByText("Welcome back")).toBeVisible();
  for (const name of ["Back", /^Nudge/]) await press(noor, name);
  await expect.poll(async () => (await noor.home()).notices).toEqual([]);
});
