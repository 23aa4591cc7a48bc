import { wholeApi } from "@windowsill/shared/api";
import { expect, test } from "vitest";
import { imageForm, picture } from "../support/pictures";
import { startTestServer } from "../support/server";

const server = await startTestServer();

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const SECONDS = /:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)/g;
const reads = Object.values(wholeApi)
  .flatMap(Object.values)
  .filter(({ method }) => method === "GET");

/** Ana seals three rituals, a note and a photo. Returns every byte that Ben can then receive. */
async function whatBenReceives(secrets) {
  server.clock.set("2027-03-05T12:00:00Z");
  const { ana, ben, id: coupleId } = await server.couple();
  await ben.put("/session/push-token", { pushToken: ben.id });
  server.advance({ days: 2 });
  const { rituals } = (await ana.get("/rituals")).data;
  // Each couple gets its own prompts, which are no secret.
  await server.sql`
    update rituals set (title, talk, prompts) = (
      select title, talk, prompts from rituals first
      where first.type = rituals.type and first.couple_id = ${secrets.samePromptsAs ?? coupleId})
    where couple_id = ${coupleId}`;

  const sends = [];
  for (const { id, type } of rituals)
    sends.push(await ana.post(`/rituals/${id}/answers`, secrets[type]));
  sends.push(await ana.post("/notes", { body: secrets.note, openAt: "2027-04-01T00:00:00Z" }));
  sends.push(await ana.post("/moments", { prompt: "Your view" }));
  const photo = await imageForm(await picture(secrets.photo).jpeg().toBuffer());
  sends.push(await ana.post(`/moments/${sends.at(-1).data.id}/photos`, photo));
  expect(sends.map(({ status }) => status)).toEqual(Array(6).fill(201));

  const ids = sends.map(({ data }) => data.id ?? data.imageUrl.split("/").at(-1));
  const attempts = [
    ...reads,
    { method: "POST", path: "/notes/:id/open" },
    { method: "PUT", path: "/rituals/:id/line", data: { text: "Let me see" } },
    { method: "POST", path: "/rituals/:id/answers", data: { values: ["A", "A"] } },
  ];
  const replies = [];
  for (const { method, path, data } of attempts) {
    for (const id of path.includes(":id") ? ids : [""]) {
      const reply = await ben.request({ method, url: path.replace(":id", id), data });
      replies.push([path, reply.status, { ...reply.headers }, reply.data]);
    }
  }
  const pushes = () => server.pushes.filter(({ pushToken }) => pushToken === ben.id);
  await expect.poll(pushes).toHaveLength(5);
  const alerts = pushes().map(({ alert }) => JSON.stringify({ ...alert, id: "" }));
  const received = JSON.stringify([replies, server.eventsFor(ben), alerts.sort()], null, 1);
  return { coupleId, received: received.replace(UUID, "id").replace(SECONDS, "") };
}

test("nothing that Ben can receive depends on what Ana has sealed", async () => {
  const one = await whatBenReceives({
    picks: { values: [..."AAAAA"] },
    wyr: { values: ["A"] },
    question: { values: ["Yes"] },
    note: "Hi",
    photo: { width: 8, height: 8 },
  });
  const other = await whatBenReceives({
    samePromptsAs: one.coupleId,
    picks: { values: [..."BABBB"] },
    wyr: { values: ["B"], because: "a reason" },
    question: { values: ["🌱".repeat(500)] },
    note: "long ".repeat(200),
    photo: { width: 900, height: 300, background: "blue" },
  });
  expect(other.received).toBe(one.received);
});

test("a database error logs and returns none of the content", async () => {
  server.clock.set("2027-03-07T12:00:00Z");
  const { ana } = await server.couple();
  const { ritual } = await ana.home();
  await server.sql`alter table answers add constraint forced check (false) not valid`;
  await server.sql`alter table notes add constraint forced check (false) not valid`;
  const secret = "marmalade\n    at marmalade (toast.js:1:1)\nmarmalade";
  const replies = [
    await ana.post(`/rituals/${ritual.id}/answers`, { values: [secret] }),
    await ana.post("/notes", { body: secret, openAt: "2027-04-01T00:00:00Z" }),
  ];

  expect(replies.map(({ data }) => data.code)).toEqual(["internal", "internal"]);
  expect((await ana.home()).plant.growth).toBe(0);
  const written = server.logs.join("") + JSON.stringify(replies.map(({ data }) => data));
  expect(written).toContain('"code":"23514"');
  for (const kept of ["marmalade", ana.email, ana.token]) expect(written).not.toContain(kept);
});
