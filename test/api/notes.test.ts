import { expect, test } from "vitest";
import { readAll } from "../support/pages";
import { startTestServer } from "../support/server";

const server = await startTestServer();

const IN_AN_HOUR = "2027-03-01T13:00:00Z";
const write = (person, openAt = IN_AN_HOUR, headers = {}) =>
  person.post("/notes", { body: " Look under the <b>mat</b> ", openAt }, { headers });
const notesOf = async (person) => (await person.get("/notes")).data.notes;

test("a note opens by the server's clock, and enters the keepsake when its recipient opens it", async () => {
  const { ana, ben } = await server.couple();
  const open = `/notes/${(await write(ana)).data.id}/open`;
  expect(await notesOf(ben)).toMatchObject([{ state: "sealed", body: null }]);
  expect((await ben.post(open)).status).toBe(403);
  expect((await ben.home()).notices).toMatchObject([{ kind: "note" }]);

  server.advance({ hours: 1 });
  expect(await notesOf(ben)).toMatchObject([{ state: "due", body: null }]);
  expect((await ben.home()).notices).toMatchObject([{ kind: "note" }, { kind: "note_due" }]);
  await ana.post(open);
  expect((await ana.get("/keepsake")).data.entries).toEqual([]);

  const body = "Look under the <b>mat</b>";
  for (const reply of await Promise.all([ben.post(open), ben.post(open)]))
    expect(reply.data.body).toBe(body);
  expect((await ana.get("/keepsake")).data.entries).toMatchObject([{ kind: "note", body }]);
  expect(await notesOf(ana)).toMatchObject([{ state: "due" }]);
  expect((await ben.home()).notices).toEqual([]);
});

test("the badge of a due note moves on to the next one, until all are opened", async () => {
  const { ana, ben } = await server.couple();
  const ids = [];
  for (const hour of [15, 13, 14])
    ids.push((await write(ana, `2027-03-01T${hour}:00:00Z`)).data.id);
  server.advance({ hours: 4 });
  const flagged = async () =>
    (await ben.home()).notices.find(({ kind }) => kind === "note_due")?.id;

  expect(await flagged()).toBe(ids[1]);
  await ben.post(`/notes/${ids[1]}/open`);
  expect(await flagged()).toBe(ids[2]);
  await ana.delete(`/notes/${ids[2]}`);
  expect(await flagged()).toBe(ids[0]);
  await ben.post(`/notes/${ids[0]}/open`);
  expect((await ben.home()).notices).toEqual([]);
});

test("the open time must be in the future, unless it passed while the note was queued", async () => {
  const { ana } = await server.couple();
  server.advance({ hours: 2 });
  expect((await write(ana)).data.message).toBe("The open time must be in the future.");
  expect((await write(ana, IN_AN_HOUR, { "X-Queued-For": 7200 })).status).toBe(201);
  expect((await notesOf(ana))[0].createdAt).toMatch(/^2027-03-01T12:0/);
});

test("deleting a note removes it for both, and from the keepsake", async () => {
  const { ana, ben } = await server.couple();
  const { id } = (await write(ana)).data;
  server.advance({ hours: 1 });
  await ben.post(`/notes/${id}/open`);
  await ana.delete(`/notes/${id}`);
  expect(await notesOf(ben)).toEqual([]);
  expect((await ben.get("/keepsake")).data.entries).toEqual([]);
});

test("paging lists every note once: those to open, soonest first, then the rest", async () => {
  const { ana, ben } = await server.couple();
  const [received, sent] = [[], []];
  for (let day = 25; day > 0; day--) {
    received.unshift((await write(ana, new Date(Date.UTC(2027, 11, day)).toISOString())).data.id);
    sent.unshift((await write(ben)).data.id);
    server.advance({ minutes: 1 });
  }
  const listed = (await readAll(ben, "/notes", "notes")).map(({ id }) => id);
  expect(listed).toEqual([...received, ...sent]);
});
