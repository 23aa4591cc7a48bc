import { expect, test } from "vitest";
import { furnish } from "../support/furnish";
import { startTestServer } from "../support/server";

const revoked = [];
const server = await startTestServer({
  apple: {
    async revoke(refreshToken) {
      revoked.push(refreshToken);
      throw new Error("Apple can't be reached");
    },
  },
});

async function everyRow() {
  const tables = await server.sql`select tablename from pg_tables where schemaname = 'public'`;
  const rows = await Promise.all(
    tables.map(({ tablename }) => server.sql`table ${server.sql(tablename)}`),
  );
  return JSON.stringify(rows, (key, value) =>
    ["prompts", "talk"].includes(key) ? undefined : value,
  );
}

test("deleting an account leaves none of that person's words, pictures or address", async () => {
  const couple = await server.couple();
  const { ana, ben, id: coupleId } = couple;
  await ana.patch("/me", { displayName: "A name of hers" });
  await server.client().post("/auth/code", { email: ana.email });
  await server.sql`update users set apple_refresh_token = 'grant' where id = ${ana.id}`;
  const { revealedRitual, revealedMoment, dueNote } = await furnish(server, couple);
  await ben.post(`/notes/${dueNote.id}/open`);
  const keyed = { headers: { "Idempotency-Key": "key" } };
  await ben.put(`/rituals/${revealedRitual.id}/line`, { text: "A line of his" }, keyed);
  await ana.post("/couples/leave");
  server.advance({ days: 6 });
  const { ben: next } = await server.couple({ ana });
  await furnish(server, { ana, ben: next });
  expect(await everyRow()).toContain("of hers");

  expect((await ana.delete("/me")).status).toBe(204);

  const left = await everyRow();
  for (const trace of ["of hers", ana.email, ana.id]) expect(left).not.toContain(trace);
  expect(revoked).toEqual(["grant"]);
  expect((await ana.get("/me")).status).toBe(401);
  expect((await next.get("/me")).data).toMatchObject({
    coupleId: null,
    pastWorlds: [{ partnerName: null }],
  });

  const { mine } = (await ben.get(`/moments/${revealedMoment.id}`)).data;
  expect(server.deps.media.files.size).toBe(2);
  expect((await ben.get(mine.imageUrl)).status).toBe(200);
  expect((await ben.get(`/rituals/${revealedRitual.id}/reveal`)).data).toMatchObject({
    mine: { line: "A line of his" },
    theirs: null,
    matches: null,
  });
  expect((await ben.get("/keepsake", { params: { coupleId } })).data.entries).toMatchObject([
    { kind: "photo", prompt: null, mine, theirs: null },
    { kind: "ritual", matched: [] },
  ]);
  expect((await ben.get("/dates", { params: { coupleId } })).data.dates).toHaveLength(1);

  await ben.delete("/me");
  expect(await everyRow()).not.toContain(coupleId);
});

test("after leaving, both keep the keepsake and what was sealed stays with its author", async () => {
  const couple = await server.couple();
  const { ana, ben, id: coupleId } = couple;
  const { dueNote, sealedNote, doodle, revealedRitual } = await furnish(server, couple);
  const old = { params: { coupleId } };
  await ben.post("/couples/leave");
  expect(server.eventsFor(ana).at(-1)).toEqual({ type: "world_ended", coupleId });
  server.advance({ days: 40 });

  expect((await ben.get("/notes", old)).data.notes).toMatchObject([{ id: dueNote.id }]);
  expect((await ben.post(`/notes/${sealedNote.id}/open`)).status).toBe(403);
  expect((await ben.post(`/notes/${dueNote.id}/open`)).data.body).toBe("A note of hers");
  expect((await ana.get("/notes", old)).data.notes).toHaveLength(2);
  expect((await ana.get("/rituals", old)).data.rituals).toHaveLength(2);
  expect((await ana.get("/keepsake", old)).data.entries.map(({ kind }) => kind)).toEqual([
    "note",
    "photo",
    "ritual",
    "match",
  ]);

  expect((await ana.delete(`/doodles/${doodle.id}`)).status).toBe(204);
  expect((await ben.get(doodle.imageUrl)).status).toBe(404);
  await ana.put(`/rituals/${revealedRitual.id}/line`, { text: null });
  expect((await ben.get(`/rituals/${revealedRitual.id}/reveal`)).data.theirs.line).toBeNull();
});

test("a send that races with leaving is either kept whole or refused whole", async () => {
  for (let round = 0; round < 10; round++) {
    const { ana, ben, id } = await server.couple();
    const write = () => ben.post("/notes", { body: "Wait", openAt: "2027-04-01T00:00:00Z" });
    const [, ...replies] = await Promise.all([
      ana.post("/couples/leave"),
      ...Array.from({ length: 12 }, write),
    ]);
    const kept = replies.filter(({ status }) => status === 201).length;
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect((await ben.get("/notes", { params: { coupleId: id } })).data.notes).toHaveLength(kept);
    expect(await server.sql`select from actions where couple_id = ${id}`).toHaveLength(kept);
  }
});

test("an ex sees nothing new, not even a changed name", async () => {
  const { ana, ben, id } = await server.couple();
  await ana.post("/couples/leave");
  const heard = server.eventsFor(ben);
  await server.couple({ ana });
  await ana.patch("/me", { displayName: "Anastasia" });
  await ana.post("/nudges", {});

  expect(server.eventsFor(ben)).toEqual(heard);
  expect((await ben.get("/me")).data.pastWorlds).toEqual([
    { id, partnerName: "Ana", pairedOn: "2027-03-01", endedOn: "2027-03-01" },
  ]);
});

test("both partners deleting at the same instant leave nothing of their world", async () => {
  const couple = await server.couple();
  await furnish(server, couple);
  const replies = await Promise.all([couple.ana.delete("/me"), couple.ben.delete("/me")]);
  expect(replies.map(({ status }) => status)).toEqual([204, 204]);
  expect(await everyRow()).not.toContain(couple.id);
});
