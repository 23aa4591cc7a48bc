import { once } from "node:events";
import { Agent, request } from "node:http";
import { connect } from "node:net";
import { json } from "node:stream/consumers";
import { listen } from "@windowsill/backend/listen";
import { expect, test } from "vitest";
import { startTestServer } from "../support/server";
import { listenAs } from "../support/socket";

const server = await startTestServer();
const host = "127.0.0.1";

test("stopping finishes a request under way, and waits for no idle connection or socket", async () => {
  const { port, stop } = await listen(server.deps, server.app, { host, port: 0 });
  const ana = await server.person();
  const [unused, keptAlive] = [connect(port, host), connect(port, host)];
  keptAlive.write("GET /health HTTP/1.1\r\nHost: windowsill.test\r\n\r\n");
  await once(keptAlive, "data");
  const [awake, asleep] = [await listenAs(ana, port), await listenAs(ana, port)];
  asleep.socket.pause();

  const headers = { Authorization: `Bearer ${ana.token}`, Expect: "100-continue" };
  const agent = new Agent({ keepAlive: true });
  const underWay = request({ host, port, agent, headers, method: "PATCH", path: "/me" });
  await once(underWay, "continue");

  const stopped = Promise.all([stop(), once(unused, "close"), once(keptAlive, "close")]);
  expect(await awake.closed).toBe(1001);
  await expect(once(connect(port, host), "connect")).rejects.toThrow("ECONNREFUSED");
  const [reply] = await once(underWay.end('{"displayName":"Ana"}'), "response");
  expect(await json(reply)).toMatchObject({ displayName: "Ana" });
  await stopped;
}, 25_000);
