import { readdir, rm, writeFile } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";
import { imageForm } from "../support/pictures";
import { startCluster } from "./cluster";
import { startLoad } from "./load";

test.each(["refuse", "hang"])(
  "SMTP connections that %s give a clear 503 and keep nothing",
  async (cut) => {
    const cluster = await startCluster();
    const { processes, wires, sql, smtp } = cluster;
    const load = await startLoad(cluster);
    const email = "ana@example.com";
    const askForCode = () => processes[0].call(null, "POST", "/auth/code", { email });

    wires.smtp[cut]();
    const { status, data, sentAt, answeredAt } = await askForCode();
    expect([status, data.message]).toEqual([
      503,
      expect.stringContaining("couldn’t send the email"),
    ]);
    expect(answeredAt - sentAt).toBeLessThan(5000);
    expect(await sql`table one_time_secrets`).toHaveLength(0);
    expect(await sql`select from throttles where tries > 0`).toHaveLength(0);

    await wires.smtp.mend();
    expect((await askForCode()).status).toBe(204);
    const [, code] = /code is (\d{6})/.exec(smtp.messages[0].raw);
    const signIn = await processes[1].call(null, "POST", "/auth/code/verify", { email, code });
    expect(signIn.status).toBe(200);
    await load.expectNothingLost();
  },
);

test("a media folder that can't be written gives a clear 503 and keeps nothing", async () => {
  const cluster = await startCluster();
  const { call } = cluster.processes[0];
  const folder = cluster.env.MEDIA_DIR;
  const [{ ana, ben }] = await cluster.couples(1);

  // Permissions wouldn't stop root, but a file in the folder's place stops anyone.
  await rm(folder, { recursive: true });
  await writeFile(folder, "");
  const load = await startLoad(cluster);
  await sleep(3000);
  const { status, data } = await call(ana, "POST", "/doodles", await imageForm());
  expect([status, data.message]).toEqual([503, expect.stringContaining("couldn’t be saved")]);
  expect((await call(ben, "GET", "/home")).data).toMatchObject({
    doodle: null,
    plant: { growth: 0 },
  });
  expect(await cluster.sql`table doodles`).toHaveLength(0);
  expect((await call(ana, "POST", "/plant/taps")).status).toBe(200);

  await rm(folder);
  await sleep(2000);
  await load.expectNothingLost();
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const named = await cluster.sql`select id from doodles union all select id from photos`;
  expect(entries.filter((entry) => entry.isFile())).toHaveLength(named.length);
});
