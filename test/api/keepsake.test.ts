import { expect, test } from "vitest";
import { readAll } from "../support/pages";
import { playToday } from "../support/play";
import { startTestServer } from "../support/server";

const server = await startTestServer();

async function playFor(days, { ana, ben }) {
  for (let day = 0; day < days; day++) {
    if (day > 0) server.advance({ days: 1 });
    await playToday(ben);
    await ana.post(`/rituals/${(await playToday(ana)).data.id}/seen`);
  }
}

test("a new couple's keepsake is empty", async () => {
  const { ana } = await server.couple();
  expect((await ana.get("/keepsake")).data).toEqual({ entries: [], nextCursor: null });
  expect((await ana.get("/keepsake/weeks")).data).toEqual({ weeks: [], nextCursor: null });
  expect((await ana.get("/keepsake/year")).data.months).toEqual([]);
});

test("the week around New Year is one card, and the Year tab splits it", async () => {
  server.clock.set("2026-12-28T12:00:00Z");
  const couple = await server.couple();
  await playFor(7, couple);
  const read = async (path) => (await couple.ana.get(path)).data;

  expect((await read("/keepsake/weeks")).weeks).toMatchObject([
    { week: "2026-W53", from: "2026-12-28", to: "2027-01-03", counts: { ritual: 7, match: 3 } },
  ]);
  expect(await read("/keepsake/year")).toMatchObject({
    firstYear: 2026,
    months: [{ month: "2027-01", to: "2027-01-31", counts: { ritual: 3 } }],
  });
  expect((await read("/keepsake/year?year=2026")).months).toMatchObject([
    { counts: { ritual: 4 } },
  ]);
  expect((await read("/keepsake?from=2027-01-02&to=2027-01-02")).entries).toMatchObject([
    { type: "wyr", mine: expect.stringMatching(/.../), matched: [expect.any(String)] },
  ]);
});

test("a reveal that the viewer has not opened is marked, and its match is not counted", async () => {
  const couple = await server.couple();
  await playFor(1, couple);
  for (const [person, seen, match] of [
    [couple.ana, true, 1],
    [couple.ben, false, 0],
  ]) {
    expect((await person.get("/keepsake")).data.entries[0]).toMatchObject({ kind: "ritual", seen });
    expect((await person.get("/keepsake/weeks")).data.weeks[0].counts).toMatchObject({ match });
  }
});

test("day milestones fall on their days though nobody opened the app", async () => {
  server.clock.set("2027-01-07T12:00:00Z");
  const { ana, ben } = await server.couple();
  server.clock.set("2028-02-01T12:00:00Z");
  const [{ data }] = await Promise.all([ana.get("/keepsake"), ben.get("/dates"), ben.home()]);
  const days = ["2028-01-07", "2027-04-17", "2027-02-06", "2027-01-14"];
  expect(data.entries.map(({ day }) => day)).toEqual(days);
  expect((await ana.get("/dates")).data.dates.map(({ date }) => date)).toEqual(days);
  expect(await readAll(ana, "/keepsake/weeks", "weeks")).toHaveLength(4);
});

test("100 rituals page newest first, with each ritual milestone and bloom once", async () => {
  const couple = await server.couple();
  await playFor(100, couple);
  const entries = await readAll(couple.ana, "/keepsake", "entries");
  const days = entries.map(({ day }) => day);

  expect(days).toEqual(days.toSorted().reverse());
  expect(entries.filter(({ kind }) => kind === "ritual")).toHaveLength(100);
  expect(entries.filter(({ title }) => title?.includes("rituals together"))).toMatchObject([
    { title: "100 rituals together", day: "2027-06-08" },
    { title: "50 rituals together", day: "2027-04-19" },
    { title: "10 rituals together", day: "2027-03-10" },
  ]);
  const [june] = (await couple.ana.get("/keepsake/year")).data.months;
  expect(june.highlights.slice(0, 2).map(({ title }) => title)).toEqual([
    "Your second bloom",
    "100 rituals together",
  ]);
});
