import { homeApi } from "@windowsill/shared/home";
import { ritualsApi } from "@windowsill/shared/rituals";
import { expect, test } from "vitest";
import { readAll } from "../support/pages";
import { playToday } from "../support/play";
import { startTestServer } from "../support/server";

const server = await startTestServer();

const entriesOf = async (coupleId) => [
  ...(await server.sql`
    select kind, day from keepsake_entries where couple_id = ${coupleId} order by kind`),
];

test("picks stay sealed until both have played, then reveal with the match count", async () => {
  const { ana, ben, id } = await server.couple();
  const first = await playToday(ana, [..."AABBA"]);
  expect(first.status).toBe(201);
  const ritual = ritualsApi.answer.response.parse(first.data);
  expect(ritual).toMatchObject({ type: "picks", state: "half", status: "waiting" });

  const path = `/rituals/${ritual.id}`;
  expect((await ben.get(path)).data).toMatchObject({ mine: null, status: "partner_played" });
  expect((await ben.get(`${path}/reveal`)).status).toBe(403);
  expect((await ana.get(`${path}/reveal`)).status).toBe(403);

  await playToday(ben, [..."ABBBB"]);
  expect(ritualsApi.reveal.response.parse((await ana.get(`${path}/reveal`)).data)).toMatchObject({
    mine: { values: [..."AABBA"] },
    theirs: { values: [..."ABBBB"] },
    matches: 3,
  });
  expect(server.eventsFor(ana).at(-1)).toEqual({ type: "ritual_revealed", ritualId: ritual.id });
  expect(await entriesOf(id)).toMatchObject([{ kind: "ritual" }, { kind: "match" }]);
});

test("two matches write no match entry", async () => {
  const { ana, ben, id } = await server.couple();
  await playToday(ana, [..."AAAAA"]);
  await playToday(ben, [..."AABBB"]);
  expect(await entriesOf(id)).toMatchObject([{ kind: "ritual" }]);
});

test("an answer is final: the same one again adds nothing, another is refused", async () => {
  const { ana } = await server.couple();
  await playToday(ana, [..."AAAAA"]);
  expect((await playToday(ana, [..."AAAAA"])).status).toBe(201);
  expect((await playToday(ana, [..."BAAAA"])).status).toBe(409);
  expect((await ana.home()).plant.growth).toBe(1);
});

test.each([[[]], [[..."AAAA"]], [[..."AAAAC"]], [["A", "A", "A", "A", " "]], [[..."AAAAAA"]]])(
  "%j buys no look",
  async (values) => {
    const { ana } = await server.couple();
    expect((await playToday(ana, values)).status).toBe(400);
    expect((await ana.home()).ritual.state).toBe("open");
  },
);

test("a would-you-rather carries its because, and a question's text comes back as typed", async () => {
  const { ana, ben } = await server.couple();
  server.advance({ days: 1 });
  const wyr = (await ana.home()).ritual;
  await ana.post(`/rituals/${wyr.id}/answers`, { values: ["B"], because: "  the view " });
  await playToday(ben, ["B"]);
  expect((await ben.get(`/rituals/${wyr.id}/reveal`)).data).toMatchObject({
    theirs: { because: "the view" },
    matches: 1,
  });

  server.advance({ days: 5 });
  const text = '<b>שלום</b> 👨‍👩‍👧‍👦 "{a,b}" \\ \n NULL';
  await playToday(ana, [text]);
  const { id } = (await playToday(ben, ["NULL"])).data;
  expect((await ben.get(`/rituals/${id}/reveal`)).data).toMatchObject({
    mine: { values: ["NULL"] },
    theirs: { values: [text] },
    matches: null,
  });
});

test("each partner opens the reveal in their own time, unseen by the other", async () => {
  const { ana, ben } = await server.couple();
  const { id } = (await playToday(ana)).data;
  expect((await ana.post(`/rituals/${id}/seen`)).status).toBe(403);
  await playToday(ben);
  const eventsBefore = server.eventsFor(ben);

  await ana.post(`/rituals/${id}/seen`);
  await ana.post(`/rituals/${id}/seen`);
  expect((await ana.home()).ritual.status).toBe("seen");
  expect(server.eventsFor(ben)).toEqual(eventsBefore);

  server.advance({ days: 1 });
  expect(homeApi.read.response.parse(await ben.home()).earlier).toMatchObject({
    id,
    status: "ready",
  });
  expect((await ana.home()).earlier).toBeNull();
  await ben.post(`/rituals/${id}/seen`);
  expect((await ben.home()).earlier).toBeNull();
});

test("a line can be added, edited and removed, but only after the reveal", async () => {
  const { ana, ben } = await server.couple();
  const path = `/rituals/${(await playToday(ana)).data.id}`;
  expect((await ana.put(`${path}/line`, { text: "Too soon" })).status).toBe(403);
  await playToday(ben);
  for (const text of ["The pancakes", "The burnt pancakes", null]) {
    expect((await ana.put(`${path}/line`, { text })).data.mine.line).toBe(text);
    expect((await ben.get(`${path}/reveal`)).data.theirs.line).toBe(text);
  }
});

test("Home offers first the earlier ritual that the partner played, and it counts for today", async () => {
  const { ana, ben, id } = await server.couple();
  const monday = (await playToday(ana, [..."AAAAA"])).data;
  server.advance({ days: 5 });
  expect((await ana.home()).earlier).toMatchObject({ day: "2027-03-05", status: "unplayed" });
  expect((await ben.home()).earlier).toMatchObject({ id: monday.id, status: "partner_played" });

  await ben.post(`/rituals/${monday.id}/answers`, { values: [..."BBBBB"] });
  expect((await ben.home()).streak.current).toBe(1);
  expect(await entriesOf(id)).toEqual([{ kind: "ritual", day: "2027-03-01" }]);
});

test("a future ritual can be neither read nor played", async () => {
  const { ana } = await server.couple();
  server.advance({ days: 1 });
  const { id } = (await ana.home()).ritual;
  server.advance({ days: -1 });
  expect((await ana.home()).ritual.day).toBe("2027-03-01");
  expect((await ana.get("/rituals")).data.rituals).toHaveLength(1);
  expect((await ana.get(`/rituals/${id}`)).status).toBe(404);
  expect((await ana.post(`/rituals/${id}/answers`, { values: ["A"] })).status).toBe(404);
});

test("365 days give one ritual a day, of the right type, with no prompt repeated", async () => {
  const { ana } = await server.couple();
  for (let day = 1; day < 365; day++) {
    server.advance({ days: 1 });
    if (day % 9 < 2) await ana.home();
  }
  const year = (await readAll(ana, "/rituals", "rituals")).reverse();
  const week = ["picks", "wyr", "picks", "wyr", "picks", "wyr", "question"];
  expect(new Set(year.map(({ day }) => day)).size).toBe(365);
  expect(year.map(({ type }) => type)).toEqual(Array.from({ length: 365 }, (_, i) => week[i % 7]));

  const read = await Promise.all(year.map(({ id }) => ana.get(`/rituals/${id}`)));
  const texts = read.flatMap(({ data }) => data.prompts.map(({ text }) => text));
  expect(new Set(texts).size).toBe(texts.length);
});

test("200 couples answering at once each get one reveal and two growth points", async () => {
  const couples = await Promise.all(Array.from({ length: 200 }, () => server.couple()));
  await Promise.all(
    couples.map(async ({ ana, ben }) => {
      const path = `/rituals/${(await ana.home()).ritual.id}/answers`;
      await Promise.all([
        ana.post(path, { values: [..."AAAAA"] }),
        ben.post(path, { values: [..."BBBBB"] }),
      ]);
    }),
  );
  for (const { ana, id } of couples) {
    expect(await ana.home()).toMatchObject({ plant: { growth: 2 }, ritual: { state: "revealed" } });
    expect(server.eventsFor(ana).filter(({ type }) => type === "ritual_revealed")).toHaveLength(1);
    expect(await entriesOf(id)).toHaveLength(1);
  }
});
