import { expect, test } from "vitest";
import { playToday } from "../support/play";
import { startTestServer } from "../support/server";

const server = await startTestServer();

const HOUR = 3600;
const tap = (person, seconds = 0) =>
  person.post("/plant/taps", null, { headers: { "X-Queued-For": seconds } });

/** Lives through days written as A (active), - (none) and ? (today, so far none). */
async function live(days) {
  const couple = await server.couple();
  for (const [index, day] of [...days].entries()) {
    if (index > 0) server.advance({ days: 1 });
    if (day === "A") await tap(index % 2 ? couple.ana : couple.ben);
  }
  return couple;
}

test.each([
  ["AAAAA-?", 5, 5],
  ["AAAAA-A", 6, 6],
  ["AAAAA--?", 0, 5],
  ["AAAAA--A", 1, 5],
])("%s shows a streak of %i, best %i", async (days, current, best) => {
  const { ana } = await live(days);
  expect((await ana.home()).streak).toEqual({ current, best });
});

test("an action that waited in the outbox mends the streak of the day it was made", async () => {
  const { ana } = await live("AAAAA--A");
  await tap(ana, 48 * HOUR);
  expect((await ana.home()).streak).toEqual({ current: 7, best: 7 });
});

test("an action older than 72 hours counts for today, and none for a day before pairing", async () => {
  const old = await live("A---?");
  await tap(old.ana, 72 * HOUR + 1);
  expect((await old.ana.home()).streak).toEqual({ current: 1, best: 1 });

  const fresh = await live("A");
  await tap(fresh.ana, 24 * HOUR);
  expect((await fresh.ana.home()).streak.current).toBe(1);
});

test("a tap grows the plant once a day for each person", async () => {
  const { ana, ben } = await server.couple();
  const growth = [];
  for (const person of [ana, ana, ben]) growth.push((await tap(person)).data.growth);
  server.advance({ days: 1 });
  growth.push((await tap(ana)).data.growth);
  expect(growth).toEqual([1, 1, 2, 3]);
});

test("the hundredth point blooms, and each partner sees it until they dismiss it", async () => {
  const { ana, ben, id } = await server.couple();
  await server.sql`update couples set points = 99 where id = ${id}`;
  server.advance({ days: 3 });
  expect((await tap(ana)).data).toEqual({ generation: 2, growth: 0, stage: "seed" });
  expect((await ben.get("/keepsake")).data.entries).toMatchObject([
    { kind: "bloom", day: "2027-03-04", generation: 1, days: 4 },
  ]);

  const [bloom] = (await ana.home()).notices;
  await ana.post("/notices/seen", bloom);
  expect((await ana.home()).notices).toEqual([]);
  expect((await ben.home()).notices).toMatchObject([{ kind: "bloom", detail: "1" }]);
});

test("the night that New York's clocks go back is one ritual and one streak day", async () => {
  server.clock.set("2027-11-07T04:30:00Z");
  const { ana, ben } = await server.couple({ timezone: "America/New_York" });
  const { id } = (await playToday(ana)).data;
  server.clock.set("2027-11-08T04:30:00Z");
  await tap(ben);
  expect(await ana.home()).toMatchObject({
    ritual: { id, day: "2027-11-07" },
    streak: { current: 1 },
    nextDayAt: "2027-11-08T05:00:00.000Z",
  });
});

test("a partner in Tokyo lives on the day of a couple made in Los Angeles", async () => {
  server.clock.set("2027-06-11T04:30:00Z");
  const { ana, ben } = await server.couple({ timezone: "America/Los_Angeles" });
  await ben.patch("/me", { timezone: "Asia/Tokyo" });
  expect((await ben.home()).ritual.day).toBe("2027-06-10");
  expect(await ana.home()).toMatchObject({
    ritual: { day: "2027-06-10" },
    partner: { timezone: "Asia/Tokyo" },
  });
});

test("moving the couple's zone west never turns the day back", async () => {
  const { ana, ben } = await server.couple({ timezone: "Pacific/Auckland" });
  await tap(ana);
  await ben.put("/couples/timezone", { timezone: "America/Los_Angeles" });
  server.advance({ minutes: 1 });
  expect((await tap(ana, 5)).data.growth).toBe(1);
  expect(await ana.home()).toMatchObject({
    ritual: { day: "2027-03-02" },
    nextDayAt: "2027-03-03T08:00:00.000Z",
  });
});

test("a date skipped by moving the zone east is no missed day", async () => {
  server.clock.set("2027-03-02T10:30:00Z");
  const { ana } = await server.couple({ timezone: "Pacific/Pago_Pago" });
  await tap(ana);
  server.advance({ days: 1 });
  await ana.put("/couples/timezone", { timezone: "Pacific/Kiritimati" });
  await tap(ana);
  expect(await ana.home()).toMatchObject({ ritual: { day: "2027-03-04" }, streak: { current: 2 } });
});
