import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { startDevServer } from "../../dev/server/devServer";
import { startTestServer } from "../support/server";
import { listenAs } from "../support/socket";

const server = await startTestServer();

test("setting the dev clock does the work that has fallen due, then has sockets refetch", async () => {
  const { ana, ben } = await server.couple();
  await ana.post("/notes", { body: "Good morning", openAt: "2027-03-02T08:00:00Z" });
  await ana.post("/moments", { prompt: "Your view" });
  await server.deps.events.flush();

  const mediaDir = await mkdtemp(join(tmpdir(), "windowsill-"));
  const { databaseUrl, clock } = server;
  const settings = { host: "127.0.0.1", port: 0, databaseUrl, mediaDir, allowedOrigins: [] };
  const { port, stop } = await startDevServer(settings, clock);
  onTestFinished(() => stop().then(() => rm(mediaDir, { recursive: true })));
  const { next } = await listenAs(ben, port);

  const body = JSON.stringify({ now: "2027-03-03T12:00:00Z" });
  await fetch(`http://127.0.0.1:${port}/dev/clock`, { method: "PUT", body });
  const events = [await next(), await next(), await next()];
  expect(events.map(({ type }) => type).sort()).toEqual(["moment_changed", "note_due", "refetch"]);
});
