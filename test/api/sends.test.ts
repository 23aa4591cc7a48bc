import { expect, test } from "vitest";
import { imageForm } from "../support/pictures";
import { startTestServer } from "../support/server";

const server = await startTestServer();

const keyed = { headers: { "Idempotency-Key": "once" } };
const note = { body: "Hello", openAt: "2027-03-01T13:00:00Z" };

const sends = {
  answer: async (ana) => [
    `/rituals/${(await ana.home()).ritual.id}/answers`,
    { values: [..."ABABA"] },
  ],
  tap: async () => ["/plant/taps", null],
  doodle: async () => ["/doodles", await imageForm()],
  nudge: async () => ["/nudges", {}],
  note: async () => ["/notes", note],
  photo: async (ana) => {
    const { id } = (await ana.post("/moments", { prompt: "The sky" })).data;
    return [`/moments/${id}/photos`, await imageForm()];
  },
};

test.each(Object.keys(sends))(
  "a repeated %s gives the first result and counts once",
  async (kind) => {
    const { ana } = await server.couple();
    const [path, body] = await sends[kind](ana);
    const filesBefore = server.deps.media.files.size;
    const replies = await Promise.all([1, 2, 3].map(() => ana.post(path, body, keyed)));
    server.advance({ days: 2 });
    replies.push(await ana.post(path, body, keyed));

    expect(replies[0].status).toBeLessThan(300);
    for (const { status, data } of replies)
      expect([status, data]).toEqual([replies[0].status, replies[0].data]);
    expect((await ana.home()).plant.growth).toBe(1);
    expect(server.deps.media.files.size - filesBefore).toBe(body instanceof FormData ? 1 : 0);
  },
);

test("a repeated key gives the first result whatever the body, and only to its own user", async () => {
  const { ana, ben } = await server.couple();
  const add = (person, title) =>
    person.post("/dates", { title, date: "2020-01-01", yearly: false }, keyed);
  const first = (await add(ana, "First")).data;
  expect((await add(ana, "Second")).data).toEqual(first);
  expect((await add(ben, "Third")).data.title).toBe("Third");
  expect((await ana.get("/dates")).data.dates).toHaveLength(2);
});

test("a refused send does not use up its key", async () => {
  const { ana } = await server.couple();
  expect(
    (await ana.post("/notes", { ...note, openAt: "2020-01-01T00:00:00Z" }, keyed)).status,
  ).toBe(400);
  expect((await ana.post("/notes", note, keyed)).status).toBe(201);
});

test("something queued for an ex never reaches a new partner", async () => {
  const { ana, id } = await server.couple();
  const queued = { headers: { "X-Couple-Id": id } };
  await ana.post("/couples/leave");
  expect((await ana.post("/notes", note, queued)).status).toBe(409);
  const { ben: next } = await server.couple({ ana });
  expect((await ana.post("/notes", note, queued)).data.code).toBe("world_changed");
  expect((await next.get("/notes")).data.notes).toEqual([]);
});

test.each([
  ["text that is not JSON", "{", 400],
  ["deep nesting", `{"body":${"[".repeat(50_000)}${"]".repeat(50_000)}}`, 400],
  ["a body over the limit", JSON.stringify({ ...note, body: "x".repeat(200_000) }), 413],
])("%s gets a clear refusal", async (_, body, status) => {
  const { ana } = await server.couple();
  const reply = await ana.post("/notes", new Blob([body], { type: "application/json" }));
  expect(reply).toMatchObject({ status, data: { message: expect.any(String) } });
});

test.each(["/rituals", "/doodles", "/notes", "/moments", "/keepsake", "/keepsake/weeks"])(
  "%s refuses a cursor that it did not give out",
  async (path) => {
    const { ana } = await server.couple();
    for (const cursor of ["x", "0000-01-01", "2027-01-01_1e99", "\0"]) {
      expect((await ana.get(path, { params: { cursor } })).status).toBe(400);
    }
  },
);
