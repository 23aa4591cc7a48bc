import { expect, test } from "vitest";
import { startTestServer } from "../support/server";

const server = await startTestServer();

const alertsOf = ({ id }) =>
  server.pushes.filter(({ pushToken }) => pushToken === id).map(({ alert }) => alert.body);

test("each sender has ten nudges a day, of which three grow the plant", async () => {
  const { ana, ben } = await server.couple();
  const replies = await Promise.all(Array.from({ length: 12 }, () => ana.post("/nudges", {})));
  expect(replies.map(({ status }) => status).sort()).toEqual([...Array(10).fill(201), 429, 429]);
  expect((await ben.post("/nudges")).status).toBe(201);
  expect((await ana.home()).plant.growth).toBe(4);
  server.advance({ days: 1 });
  expect((await ana.post("/nudges", {})).status).toBe(201);
});

test("a nudge is pushed unless muted, and leaves a badge either way", async () => {
  const { ana, ben } = await server.couple();
  for (const person of [ana, ben])
    await person.put("/session/push-token", { pushToken: person.id });
  await ana.patch("/me", { mutedTopics: ["nudges"] });
  await ben.post("/nudges", {});
  await ana.post("/nudges", { emoji: " 🫶🏽 " });

  await expect.poll(() => alertsOf(ben)).toEqual(["Ana is thinking of you 🫶🏽"]);
  expect((await ana.home()).notices).toMatchObject([{ kind: "nudge", detail: null }]);
  expect(alertsOf(ana)).toEqual([]);
});

test("a nudge that waited over an hour is dropped, and the sender is told", async () => {
  const { ana, ben } = await server.couple();
  const reply = await ana.post("/nudges", {}, { headers: { "X-Queued-For": 3601 } });
  expect(reply.data.code).toBe("nudge_stale");
  expect(await ben.home()).toMatchObject({ notices: [], plant: { growth: 0 } });
});

test.each(["hi", "❤️❤️", "a❤️"])("%s is not one emoji", async (emoji) => {
  const { ana } = await server.couple();
  expect((await ana.post("/nudges", { emoji })).status).toBe(400);
});
