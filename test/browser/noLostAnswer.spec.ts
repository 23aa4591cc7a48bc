import { socket } from "@windowsill/shared/events";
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
  untilSaved,
  words,
} from "./support/ritualSteps";
import { signInByCode } from "./support/signIn";

const ANSWERS = /\/answers$/;

test("answering offline, reloading and reconnecting", async ({ couple: { noor, sam } }) => {
  await untilSaved(noor, (await todaysRitual(noor)).prompts[0].text);
  await noor.goOffline();
  await playPicks(noor, "ABABA");
  await expect(heading(noor, "Waiting to send")).toBeVisible();

  await noor.page.goto("/");
  await expect(words(noor, "Offline — showing saved")).toBeVisible();
  await press(noor, "Take a look");
  await expect(heading(noor, "Waiting to send")).toBeVisible();
  expect((await todaysRitual(noor)).mine).toBeNull();

  await noor.goOnline();
  await expect(heading(noor, SEALED)).toBeVisible();
  await expect(words(sam, "Noor has sealed theirs.")).toBeVisible();
  expect((await todaysRitual(noor)).mine.values).toEqual([..."ABABA"]);
});

test("a dropped 201 and its retry make one answer and one growth point", async ({
  couple: { noor, sam },
}) => {
  const statuses = [];
  await noor.page.route(ANSWERS, async (route) => {
    const response = await route.fetch();
    statuses.push(response.status());
    await (statuses.length === 1 ? route.abort() : route.fulfill({ response }));
  });

  await playPicks(noor, "BBBBB");
  await expect.poll(() => statuses).toEqual([201, 201]);
  await expect(heading(noor, SEALED)).toBeVisible();
  await expect(words(sam, "1 of 100")).toBeVisible();
  expect(await sam.home()).toMatchObject({ plant: { growth: 1 }, ritual: { state: "half" } });
});

test("a refused answer says why and keeps its content", async ({ server, openPhone }) => {
  const noor = await openPhone({ person: (await server.pair()).noor });
  const damage = (route) => route.continue({ postData: { values: ["A"] } });
  await noor.page.route(ANSWERS, damage, { times: 1 });

  await playPicks(noor, "BABAB");
  await expect(words(noor, "Your answer needs one choice, A or B, for every card.")).toBeVisible();
  await press(noor, "Close");
  await press(noor, "See why");
  await press(noor, "Change my answer");
  await press(noor, "Seal my picks");
  await expect(heading(noor, SEALED)).toBeVisible();
  expect((await todaysRitual(noor)).mine.values).toEqual([..."BABAB"]);
});

test("a socket that goes silent is replaced, and what it missed is read", async ({
  server,
  openPhone,
}) => {
  const { noor: person, sam } = await server.pair();
  await playToday(person);
  const noor = await openPhone({ person, path: null });
  const lines = [];
  await noor.page.routeWebSocket(/\/events$/, (app) => {
    const line = { silent: false, heard: [] };
    const upstream = app.connectToServer();
    upstream.onMessage((message) => {
      line.heard.push(JSON.parse(message).type);
      if (!line.silent) app.send(message);
    });
    lines.push(line);
  });
  await noor.page.clock.install();
  await noor.page.goto("/");
  await expect.poll(() => lines[0]?.heard).toEqual(["ready"]);
  await sam.post("/plant/taps");
  await expect(words(noor, "2 of 100")).toBeVisible();

  lines[0].silent = true;
  await playToday(sam);
  await expect.poll(() => lines[0].heard).toContain("ritual_revealed");
  await noor.page.clock.fastForward(socket.heartbeatSeconds * 1000);
  await expect.poll(() => lines[0].heard).toContain("pong");
  await noor.page.clock.fastForward(10_000);

  await expect.poll(() => lines[1]?.heard[0]).toBe("ready");
  await expect(button(noor, "Break the seal")).toBeVisible();
});

test("a second user on the same device sees nothing of the first", async ({
  server,
  openPhone,
}) => {
  await server.advance({ days: 1 });
  const { noor, sam } = await server.pair();
  const phone = await openPhone({ person: noor });
  const because = phone.page.getByRole("textbox", { name: "Because…" });
  const stored = () => phone.page.evaluate(() => JSON.stringify(localStorage));
  await press(phone, "Play");
  await pick(phone, (await todaysRitual(noor)).prompts, "B");
  await because.fill("My secret reason");
  await press(phone, "Seal my answer");
  await untilSaved(phone, "My secret reason");
  await press(phone, "Close");

  await phone.page.getByRole("tab", { name: "Settings" }).click();
  await press(phone, "Sign out");
  await signInByCode(phone, server, sam.email);
  await expect(words(phone, "Noor has sealed theirs.")).toBeVisible();
  await press(phone, "Play");
  await expect(because).toHaveValue("");
  await expect(phone.page.getByRole("radio", { checked: true })).toHaveCount(0);
  expect(await stored()).not.toContain("My secret reason");
  expect(await stored()).not.toContain(noor.id);
});
