import { once } from "node:events";
import { createPostgresEvents } from "@windowsill/backend/adapters/postgresEvents";
import { createApp } from "@windowsill/backend/app";
import { openDatabase } from "@windowsill/backend/db/database";
import { listen } from "@windowsill/backend/listen";
import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import { playToday } from "../support/play";
import { startTestServer } from "../support/server";
import { listenAs, openSocket } from "../support/socket";

const server = await startTestServer();
afterEach(() => vi.useRealTimers());

/** Another server, which shares only the database with the one that takes the requests. */
async function startSecondServer() {
  const database = openDatabase(server.databaseUrl, 2);
  const events = createPostgresEvents(database.client, server.deps.log);
  const deps = { ...server.deps, ...database, events };
  const { port, stop } = await listen(deps, createApp(deps), { host: "127.0.0.1", port: 0 });
  onTestFinished(() => stop().then(() => database.closeDatabase()));
  return { port, client: database.client };
}

async function expectOnlyPong({ send, next }) {
  send({ type: "ping" });
  expect(await next()).toEqual({ type: "pong" });
}

test("events cross to another server, and reach only the couple", async () => {
  const { ana, ben } = await server.couple();
  await server.deps.events.flush();
  const { port } = await startSecondServer();
  const partner = await listenAs(ana, port);
  const outsider = await listenAs(await server.person(), port);

  const ritualId = (await playToday(ben)).data.id;
  await playToday(ana);
  expect(await partner.next()).toEqual({ type: "ritual_played", ritualId });
  expect(await partner.next()).toEqual({ type: "ritual_revealed", ritualId });
  await expectOnlyPong(outsider);
});

test.each(['{"token":"wrong"}', '{"type":"ping"}', "null", "hello"])(
  "the greeting %s closes the socket as signed out",
  async (greeting) => {
    const { socket, closed } = await openSocket((await startSecondServer()).port);
    socket.send(greeting);
    expect(await closed).toBe(4401);
  },
);

test("a greeting that can't be checked is told to try again, not that it is signed out", async () => {
  const { port, client } = await startSecondServer();
  await client.end();
  const { send, closed } = await openSocket(port);
  send({ token: (await server.person()).token });
  expect(await closed).toBe(1013);
});

test("a socket that doesn't greet within ten seconds is dropped", async () => {
  const { port } = await startSecondServer();
  vi.useFakeTimers({ toFake: ["setTimeout"] });
  const { closed } = await openSocket(port);
  vi.advanceTimersByTime(10_000);
  expect(await closed).toBe(1006);
});

test("an oversized message or a flood closes the socket", async () => {
  const { port } = await startSecondServer();
  const ana = await server.person();
  const [wordy, chatty] = [await listenAs(ana, port), await listenAs(ana, port)];
  wordy.send({ type: "ping", padding: "x".repeat(1024) });
  for (let sent = 0; sent < 121; sent++) chatty.send({ type: "ping" });
  expect([await wordy.closed, await chatty.closed]).toEqual([1009, 1008]);
});

test("a person's eleventh socket replaces their oldest", async () => {
  const { port } = await startSecondServer();
  const ana = await server.person();
  const listeners = [];
  while (listeners.length < 11) listeners.push(await listenAs(ana, port));
  expect(await listeners.shift().closed).toBe(1008);
  for (const listener of listeners) await expectOnlyPong(listener);
});

test("signing out closes the sockets of the sign-ins that ended, and no others", async () => {
  const { port } = await startSecondServer();
  const ana = await server.person();
  const phone = await listenAs(ana, port);
  const tablet = await listenAs(await server.person(ana.email), port);

  await ana.delete("/sessions/others");
  expect(await tablet.closed).toBe(4401);
  await expectOnlyPong(phone);
  await ana.delete("/session");
  expect(await phone.closed).toBe(4401);
});

test("after a gap in the events, sockets refetch and missed sign-outs are honoured", async () => {
  const { port } = await startSecondServer();
  const ben = await server.person();
  const [staying, leaving] = [
    await listenAs(await server.person(), port),
    await listenAs(ben, port),
  ];

  await server.sql`delete from sessions where user_id = ${ben.id}`;
  await server.sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen %'`;
  expect(await staying.next()).toEqual({ type: "refetch" });
  expect(await leaving.closed).toBe(4401);
  await expectOnlyPong(staying);
});

test("a socket whose phone has gone quiet is dropped", async () => {
  vi.useFakeTimers({ toFake: ["setInterval"] });
  const { port } = await startSecondServer();
  const { socket, closed } = await listenAs(await server.person(), port, { autoPong: false });
  vi.advanceTimersByTime(60_000);
  await once(socket, "ping");
  vi.advanceTimersByTime(60_000);
  expect(await closed).toBe(1006);
});
