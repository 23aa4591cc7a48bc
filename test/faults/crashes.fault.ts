import { randomInt } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";
import { startCluster } from "./cluster";
import { startLoad } from "./load";
import { startProcess } from "./serverProcess";

test("twelve SIGKILLs lose no acknowledged send and repeat none", async () => {
  const cluster = await startCluster();
  const load = await startLoad(cluster);
  for (let kill = 0; kill < 12; kill++) {
    await sleep(randomInt(300, 900));
    expect(cluster.processes[kill % 2].isAlive()).toBe(true);
    await cluster.processes[kill % 2].end("SIGKILL");
    cluster.processes[kill % 2] = await startProcess(cluster.env);
  }
  await load.expectNothingLost();
});
