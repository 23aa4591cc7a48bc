import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";
import { listenAs } from "../support/socket";
import { startCluster } from "./cluster";
import { startLoad } from "./load";

async function skipTo({ next }, type) {
  while ((await next()).type !== type);
  return performance.now();
}

test.each([
  ["refuse", 1000],
  ["hang", 3500],
])("database connections that %s for ten seconds give 503 within %i ms", async (cut, quickMs) => {
  const cluster = await startCluster({ cuttableDatabase: true });
  const { processes, wires } = cluster;
  const load = await startLoad(cluster);
  const listeners = await Promise.all(
    processes.map(({ port }) => listenAs(load.couples[0].ana, port)),
  );
  const health = () => Promise.all(processes.map(({ call }) => call(null, "GET", "/health")));
  await sleep(2000);

  const poolSessions = () =>
    cluster.sql`select pid from pg_stat_activity
      where datname = current_database() and application_name like 'windowsill %'`.values();
  const sessionsBefore = (await poolSessions()).flat();

  wires.database[cut]();
  const cutAt = performance.now();
  const [healthWhileCut] = await Promise.all([health(), sleep(10_000)]);
  await wires.database.mend();
  const mendedAt = performance.now();
  const toldAt = await Promise.all(listeners.map((listener) => skipTo(listener, "refetch")));
  await Promise.all(listeners.map((listener) => skipTo(listener, "doodle_confirmed")));
  await sleep(3000);

  const whileCut = load.attempts.filter(
    ({ sentAt }) => sentAt > cutAt && sentAt < mendedAt - quickMs,
  );
  const failed = load.attempts.filter(({ status }) => status === 503);
  const slowest = Math.max(...failed.map(({ sentAt, answeredAt }) => answeredAt - sentAt));
  const backAfter = Math.max(...toldAt, ...failed.map(({ answeredAt }) => answeredAt)) - mendedAt;
  console.log(`The slowest 503 took ${slowest.toFixed()} ms; back after ${backAfter.toFixed()} ms`);

  expect(new Set([...whileCut, ...healthWhileCut].map(({ status }) => status))).toEqual(
    new Set([503]),
  );
  expect(slowest).toBeLessThan(quickMs);
  expect(backAfter).toBeLessThan(2000);
  expect(await health()).toMatchObject([{ status: 200 }, { status: 200 }]);
  expect((await poolSessions()).flat().filter((pid) => sessionsBefore.includes(pid))).toEqual([]);
  await load.expectNothingLost();

  const ranJob = ({ logs }) =>
    logs.some(({ job, ms }) => job === "remove_orphaned_files" && ms >= 0);
  await cluster.sql`select graphile_worker.add_job('remove_orphaned_files')`;
  await expect.poll(() => processes.some(ranJob), { timeout: 60_000 }).toBe(true);
});
