import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";
import { listenAs } from "../support/socket";
import { startCluster } from "./cluster";
import { startLoad } from "./load";
import { startProcess } from "./serverProcess";

test("a setting that is missing or doesn't work stops the server by name", async () => {
  const { env, processes, wires } = await startCluster({ cuttableDatabase: true });
  const startWith = (changes) => expect(startProcess({ ...env, ...changes })).rejects;
  await startWith({ SMTP_URL: "" }).toThrow(/^SMTP_URL is missing/);
  await startWith({ MEDIA_DIR: "server.js/media" }).toThrow(/^MEDIA_DIR can’t be written to/);
  await startWith({ PORT: `${processes[0].port}` }).toThrow(/^HOST and PORT .* EADDRINUSE/);
  wires.database.refuse();
  await startWith({}).toThrow(/DATABASE_URL .* ECONNREFUSED/);
});

test("SIGTERM under load ends a process promptly, with its log complete", async () => {
  const cluster = await startCluster();
  const load = await startLoad(cluster);
  const [leaving] = cluster.processes;
  const { closed } = await listenAs(load.couples[0].ana, leaving.port);
  await sleep(2000);

  const signalledAt = performance.now();
  expect(await leaving.end("SIGTERM")).toBe(0);
  expect(performance.now() - signalledAt).toBeLessThan(3000);
  expect(await closed).toBe(1001);
  expect(leaving.logs.filter(({ level }) => level > 30)).toEqual([]);
  expect(leaving.logs.at(-1).msg).toBe("stopped");
  expect(JSON.stringify(leaving.logs)).not.toMatch(/For later|Your view|example\.com|Bearer/);

  cluster.processes[0] = await startProcess(cluster.env);
  await load.expectNothingLost();
});
