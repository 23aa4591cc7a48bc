import { randomInt, randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import sharp from "sharp";
import { expect, onTestFinished } from "vitest";
import { imageForm, picture } from "../support/pictures";

const PAUSE_MS = 150;
const WORTH_RETRYING = [0, 503];
const upload = await imageForm(await picture({ width: 512, height: 512 }).png().toBuffer());

/** What one person sends, in order, with the growth that each send should give. */
function* sendsFor({ answer, momentId }) {
  const openAt = new Date(Date.now() + 86_400_000).toISOString();
  const nudge = (growth) => ({ path: "/nudges", body: {}, growth, table: "nudges" });
  const occasional = [
    { path: "/plant/taps", growth: 1 },
    { ...answer, growth: 1 },
    { path: `/moments/${momentId}/photos`, body: upload, growth: 1, table: "photos" },
    ...[1, 1, 1, 0, 0].map(nudge),
    { path: "/plant/taps", growth: 0 },
  ];
  while (true) {
    yield { path: "/notes", body: { body: "For later", openAt }, growth: 1, table: "notes" };
    yield { path: "/doodles", body: upload, growth: 1, table: "doodles" };
    if (occasional.length > 0) yield occasional.shift();
  }
}

/** Keeps twelve couples sending as phones do: to either process, with one key until it is taken. */
export async function startLoad(cluster) {
  const { processes, sql } = cluster;
  const couples = await cluster.couples(12);
  const [attempts, acknowledged] = [[], []];
  let [sending, abandoned] = [true, false];
  onTestFinished(() => {
    [sending, abandoned] = [false, true];
  });

  async function deliver(person, { path, body }) {
    const headers = { "Idempotency-Key": randomUUID() };
    while (true) {
      const reply = await processes[randomInt(2)].call(person, "POST", path, body, headers);
      attempts.push({ ...reply, path });
      await sleep(randomInt(2 * PAUSE_MS));
      if (abandoned || !WORTH_RETRYING.includes(reply.status)) return reply;
    }
  }

  async function keepSending(couple, person) {
    for (const send of sendsFor(couple)) {
      if (!sending) return;
      acknowledged.push({ ...send, ...(await deliver(person, send)), couple, person });
    }
  }

  for (const couple of couples) {
    const started = await processes[0].call(couple.ana, "POST", "/moments", {
      prompt: "Your view",
    });
    couple.momentId = started.data.id;
  }
  const senders = couples.flatMap((couple) =>
    [couple.ana, couple.ben].map((person) => keepSending(couple, person)),
  );

  async function expectEachSendOnce() {
    for (const name of ["notes", "doodles", "nudges", "photos"]) {
      const stored = await sql`select id from ${sql(name)}`;
      const ids = acknowledged
        .filter(({ table }) => table === name)
        .map(({ data }) => data.id ?? data.imageUrl.split("/").at(-1));
      expect(stored.map(({ id }) => id).sort()).toEqual(ids.sort());
    }
    for (const { person, data } of acknowledged.filter(({ data }) => data.imageUrl)) {
      const image = await processes[0].call(person, "GET", data.imageUrl);
      const { info } = await sharp(image.data).raw().toBuffer({ resolveWithObject: true });
      expect(info.width).toBe(512);
    }
  }

  async function expectGrowthToMatch() {
    for (const { id } of couples) {
      const sends = acknowledged.filter(({ couple }) => couple.id === id);
      const growth = sends.reduce((sum, send) => sum + send.growth, 0);
      const [stored] = await sql`select points,
        (select count(*)::int from actions where couple_id = ${id}) as actions
        from couples where id = ${id}`;
      expect(stored).toEqual({ points: growth, actions: growth });
    }
  }

  async function expectNothingLost() {
    expect(processes.map(({ isAlive }) => isAlive())).toEqual([true, true]);
    sending = false;
    await Promise.all(senders);
    expect(acknowledged.filter(({ status }) => status >= 300).map(({ data }) => data)).toEqual([]);
    await expectEachSendOnce();
    await expectGrowthToMatch();
    console.log(`${acknowledged.length} sends in ${attempts.length} attempts, each stored once`);
  }

  return { couples, attempts, expectNothingLost };
}
