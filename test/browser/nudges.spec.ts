import { expect, test } from "./support/fixtures";

const sendNudge = (page) => page.getByRole("button", { name: "Send “thinking of you”" }).click();

/** A phone that counts its buzzes, given once its socket is ready. */
async function openListening(openPhone, person, path) {
  const phone = await openPhone({ person, path: null });
  await phone.page.addInitScript(() => {
    window.buzzes = 0;
    navigator.vibrate = () => Boolean(++window.buzzes);
  });
  const ready = new Promise((heard) =>
    phone.page.on("websocket", (socket) => socket.on("framereceived", heard)),
  );
  await phone.page.goto(path);
  await ready;
  return { ...phone, buzzes: () => phone.page.evaluate(() => window.buzzes) };
}

test("acceptance 10: nudge", async ({ server, openPhone }) => {
  const pair = await server.pair();
  const sam = await openListening(openPhone, pair.sam, "/notes");
  const { page } = await openPhone({ person: pair.noor });
  await page.getByRole("button", { name: "Nudge" }).click();
  await page.getByRole("checkbox", { name: "🌙" }).click();
  await sendNudge(page);

  await expect(sam.page.getByRole("alert")).toHaveText("Noor is thinking of you 🌙");
  await expect(page.getByText("Sent to Sam.")).toBeVisible();
  await sam.page.getByRole("button", { name: "Hide" }).click();
  await sam.page.getByRole("button", { name: "Write a note" }).click();
  await expect(sam.page.getByRole("alert")).toBeHidden();
  expect(await sam.buzzes()).toBe(1);

  for (let sent = 1; sent < 10; sent++) await pair.noor.post("/nudges", {});
  await sendNudge(page);
  await expect(page.getByText("That’s ten nudges today, the daily limit.")).toBeVisible();
  await expect(page.getByText("Sent to Sam.")).toBeHidden();
});

test("a muted nudge waits on Home, with no banner or buzz", async ({ server, openPhone }) => {
  const pair = await server.pair();
  await pair.sam.patch("/me", { mutedTopics: ["nudges"] });
  const sam = await openListening(openPhone, pair.sam, "/");
  await pair.noor.post("/nudges", {});
  await expect(sam.page.getByText("Noor is thinking of you")).toBeVisible();
  await expect(sam.page.getByRole("alert")).toBeHidden();
  expect(await sam.buzzes()).toBe(0);
});

test("a nudge that waited over an hour is dropped, and its sender is told", async ({
  server,
  openPhone,
}) => {
  const pair = await server.pair();
  const noor = await openPhone({ person: pair.noor, path: "/nudge" });
  await expect(noor.page.getByText("A little buzz for Sam")).toBeVisible();
  await noor.goOffline();
  await sendNudge(noor.page);
  await expect(noor.page.getByText("waiting for a connection")).toBeVisible();

  await noor.page.clock.setSystemTime(Date.now() + 2 * 3600_000);
  await noor.goOnline();
  await expect(noor.page.getByText("This nudge waited over an hour")).toBeVisible();
  expect((await pair.sam.home()).notices).toEqual([]);
});
