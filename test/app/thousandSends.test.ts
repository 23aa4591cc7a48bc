import fc from "fast-check";
import sharp from "sharp";
import { expect, test } from "vitest";
import { createClient } from "../../apps/windowsill/src/api/client";
import { openOutbox } from "../../apps/windowsill/src/sync/outbox";
import { memoryImageFolder, memoryStorage } from "../support/memoryDevice";
import { readAll } from "../support/pages";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const never = () => new Promise(() => {});
const mishaps = ["requestLost", "replyLost", "killedBeforeRequest", "killedBeforeReply"];
const fate = fc.constantFrom(...Array(18).fill("fine"), ...mishaps, "requestLost", "replyLost");

/** Each send has its own run of fates, so the order in which kinds interleave changes nothing. */
function fatesOf(key) {
  return fc.sample(fate, { seed: Number(key), numRuns: 20, unbiased: true });
}

/** A phone on a bad network, whose app can be killed mid-request and keeps only its storage. */
function unreliablePhone({ id: userId, token }, coupleId) {
  const [storage, images] = [memoryStorage(), memoryImageFolder()];
  const tally = Object.fromEntries(mishaps.map((mishap) => [mishap, 0]));
  const fates = new Map();
  let keys = 0;
  let app = null;

  async function launch() {
    const life = { alive: true };
    const died = new Promise((resolve) => Object.assign(life, { end: resolve }));

    async function fetch(request) {
      const key = request.headers.get("Idempotency-Key");
      if (!fates.has(key)) fates.set(key, fatesOf(key));
      const next = fates.get(key).shift() ?? "fine";
      if (next !== "fine") tally[next]++;
      const arrives = next !== "requestLost" && next !== "killedBeforeRequest";
      // Time passes, as this many requests in one minute would be throttled.
      server.advance({ minutes: 0.01 });
      const reply = arrives && (await server.fetch(request));
      if (next.startsWith("killed")) {
        life.alive = false;
        outbox.stop();
        life.end();
      }
      if (!life.alive) return never();
      if (next !== "fine") throw new TypeError("fetch failed");
      return reply;
    }

    const transport = { adapter: "fetch", env: { fetch } };
    const outbox = await openOutbox({
      owner: { userId, coupleId },
      client: createClient({ apiUrl: "http://windowsill.test", token, transport }),
      storage,
      images,
      newKey: () => String(++keys),
      onDelivered: async () => {},
    });
    return { life, send: outbox.send, run: () => Promise.race([outbox.flush(), died]) };
  }

  async function running() {
    if (!app?.life.alive) app = await launch();
    return app;
  }

  return { storage, images, tally, running };
}

test("1,000 sends through lost requests, lost replies and restarts each arrive once", async () => {
  const { ana, id } = await server.couple();
  server.advance({ days: 59 });
  const rituals = await readAll(ana, "/rituals", "rituals");
  const create = { width: 512, height: 512, channels: 4, background: "#b23f33" };
  const png = await sharp({ create }).png().toBuffer();
  const image = { uri: `data:image/png;base64,${png.toString("base64")}`, type: "image/png" };
  const values = { picks: [..."ABABA"], wyr: ["B"], question: ["The late train"] };
  const texts = (count) => Array.from({ length: count }, (_, n) => `Number ${n}`);
  const planned = [
    ...rituals.map(({ id, type }) => ["answer", { id, body: { values: values[type] } }]),
    ...texts(40).map(() => ["doodle", { image }]),
    ...texts(150).map((title) => ["date", { body: { title, date: "2024-02-29", yearly: true } }]),
    ...texts(750).map((body) => ["note", { body: { body, openAt: "2030-02-14T08:00:00Z" } }]),
  ];
  const [sends] = fc.sample(fc.shuffledSubarray(planned, { minLength: 1000 }), 1);
  expect(sends).toHaveLength(1000);

  const phone = unreliablePhone(ana, id);
  for (const [index, [kind, args]] of sends.entries()) {
    await (await phone.running()).send(kind, args);
    if (index % 5 === 0) await (await phone.running()).run();
  }
  for (let round = 0; round < 500 && phone.storage.items.size > 0; round++) {
    await (await phone.running()).run();
  }

  expect([...phone.storage.items.values(), ...phone.images.files.keys()]).toEqual([]);
  for (const count of Object.values(phone.tally)) expect(count).toBeGreaterThan(25);

  const notes = await readAll(ana, "/notes", "notes");
  expect(notes.map(({ body }) => body).sort()).toEqual(texts(750).sort());
  const dates = (await ana.get("/dates")).data.dates.filter(({ kind }) => kind === "custom");
  expect(dates.map(({ title }) => title).sort()).toEqual(texts(150).sort());
  expect(await readAll(ana, "/doodles", "doodles")).toHaveLength(40);
  const played = await readAll(ana, "/rituals", "rituals");
  expect(played.map(({ status }) => status)).toEqual(Array(60).fill("waiting"));
  // All but the dates grow the plant: 850 points are eight blooms and half of the ninth plant.
  expect((await ana.home()).plant).toMatchObject({ generation: 9, growth: 50 });
});
