import { playToday } from "../support/play";
import { expect, test } from "./support/fixtures";
import { button, heading, press, todaysRitual, untilSaved, words } from "./support/ritualSteps";

const growth = ({ page }) => page.getByRole("progressbar", { name: "Growth" });

test("acceptance 5: streak hold", async ({ couple: { noor, sam }, server }) => {
  for (const person of [noor, sam, noor, sam, noor]) {
    await person.post("/plant/taps");
    await server.advance({ days: 1 });
  }
  await server.advance({ days: 1 });
  for (const phone of [noor, sam]) {
    await expect(words(phone, "Sunday, 7 March")).toBeVisible();
    await expect(words(phone, "5 days")).toBeVisible();
  }

  await press(noor, "Tend your plant");
  for (const phone of [noor, sam]) await expect(words(phone, "6 days")).toBeVisible();
});

test("acceptance 11: bloom", async ({ server, openPhone }) => {
  const pair = await server.pair();
  await server.sql`update couples set points = 99 where id = ${pair.id}`;
  const [noor, sam] = await Promise.all(
    [pair.noor, pair.sam].map((person) => openPhone({ person })),
  );
  await expect(words(noor, "99 of 100")).toBeVisible();

  await press(noor, "Tend your plant");
  await expect(heading(noor, "Your first bloom")).toBeVisible();
  await press(noor, "Meet the new seed");
  await expect(words(noor, "Plant 2 · 0 of 100")).toBeVisible();
  await expect(heading(sam, "Your first bloom")).toBeVisible();

  await noor.page.getByRole("tab", { name: "Keepsake" }).click();
  await expect(words(noor, "Your first bloom")).toBeVisible();
});

test("a day’s taps on the plant are sent as one", async ({ server, openPhone }) => {
  const noor = await openPhone({ person: (await server.pair()).noor });
  const taps = [];
  noor.page.on("request", (request) => request.url().endsWith("/plant/taps") && taps.push(request));

  await button(noor, "Tend your plant").click({ clickCount: 8 });
  await expect(growth(noor)).toHaveAttribute("aria-valuenow", "1");
  await server.advance({ days: 1 });
  await expect(words(noor, "Tuesday, 2 March")).toBeVisible();
  await press(noor, "Tend your plant");
  await expect(growth(noor)).toHaveAttribute("aria-valuenow", "2");
  expect(taps).toHaveLength(2);
});

test("offline, a ready reveal opens and what was seen stays seen", async ({
  server,
  openPhone,
}) => {
  const pair = await server.pair({ timezone: "America/New_York" });
  await playToday(pair.noor);
  await playToday(pair.sam);
  await pair.sam.post("/nudges", {});
  const noor = await openPhone({ person: pair.noor });
  await expect(words(noor, /^It is 7:0\d am for Sam\.$/)).toBeVisible();
  await untilSaved(noor, (await todaysRitual(noor)).prompts[0].text);

  await noor.goOffline();
  await expect(words(noor, "Sam is thinking of you")).toBeVisible();
  await press(noor, "Dismiss");
  await press(noor, "Break the seal");
  await press(noor, "Skip");
  await expect(heading(noor, "5 of 5 match")).toBeVisible();
  await press(noor, "Close");
  await expect(words(noor, "The next one comes tomorrow at 5:00 am.")).toBeVisible();
  await expect(words(noor, "Sam is thinking of you")).toBeHidden();

  await noor.goOnline();
  await expect.poll(noor.home).toMatchObject({ ritual: { status: "seen" }, notices: [] });
  expect((await pair.sam.home()).ritual.status).toBe("ready");
});

test("“ready” shows on the event alone, without waiting to read Home again", async ({
  server,
  openPhone,
}) => {
  const pair = await server.pair();
  const noor = await openPhone({ person: pair.noor });
  await expect(button(noor, "Play")).toBeVisible();
  await playToday(pair.noor);
  await expect(words(noor, "Sealed. Waiting for Sam.")).toBeVisible();

  await noor.page.route(/\/home$/, (route) => route.abort());
  await playToday(pair.sam);
  await expect(button(noor, "Break the seal")).toBeVisible();
});
