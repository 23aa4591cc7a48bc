import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { handWorkedWires } from "../../../../test/support/memoryDevice";
import { createSocket } from "./socket";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers().restoreAllMocks());

function start() {
  const { wires, connect } = handWorkedWires();
  const onSignedOut = vi.fn();
  const socket = createSocket({ apiUrl: "https://sill.test/", token: "t", connect, onSignedOut });
  const heard = [];
  socket.subscribe(({ type }) => heard.push(type));
  socket.wake();
  return { socket, wires, heard, onSignedOut, isUp: () => socket.store.getState().up };
}

test("sends the token as its first message and is up only once the server is ready", () => {
  const { wires, isUp } = start();
  wires[0].onopen();
  expect(wires[0]).toMatchObject({ url: "wss://sill.test/events", sent: [{ token: "t" }] });
  expect(isUp()).toBe(false);
  wires[0].say({ type: "ready" });
  expect(isUp()).toBe(true);
});

test("passes events on, keeps pongs to itself and takes an unknown event as a refetch", () => {
  const { wires, heard } = start();
  wires[0].accept();
  for (const type of ["pong", "plant_grew", "from_a_newer_server"]) wires[0].say({ type });
  expect(heard).toEqual(["ready", "plant_grew", "refetch"]);
});

test("stays on one connection while its pings are answered", () => {
  const { wires, isUp } = start();
  wires[0].accept();
  for (let beat = 0; beat < 5; beat++) {
    vi.advanceTimersByTime(21_000);
    wires[0].say({ type: "pong" });
  }
  expect(wires[0].sent.filter(({ type }) => type === "ping")).toHaveLength(5);
  expect([wires.length, isUp()]).toEqual([1, true]);
});

test("replaces a connection that goes silent, and ignores it afterwards", () => {
  const { wires, heard, isUp } = start();
  wires[0].accept();
  vi.advanceTimersByTime(29_000);
  expect([wires[0].closed, isUp()]).toEqual([true, false]);
  wires[0].say({ type: "plant_grew" });
  wires[1].accept();
  expect(heard).toEqual(["ready", "ready"]);
});

test("backs off up to half a minute, and starts afresh after a success", () => {
  vi.spyOn(Math, "random").mockReturnValue(1);
  const { wires } = start();
  function secondsToReconnect() {
    const closedAt = Date.now();
    wires.at(-1).onclose({ code: 1006 });
    vi.advanceTimersToNextTimer();
    return (Date.now() - closedAt) / 1000;
  }
  expect(Array.from({ length: 7 }, secondsToReconnect)).toEqual([1, 2, 4, 8, 16, 30, 30]);
  wires.at(-1).accept();
  expect(secondsToReconnect()).toBe(1);
});

test("waking skips the wait, but never opens a second connection", () => {
  const { socket, wires } = start();
  wires[0].onclose({ code: 1006 });
  socket.wake();
  socket.wake();
  wires[1].accept();
  socket.wake();
  expect(wires).toHaveLength(2);
  expect(wires[1].sent.at(-1)).toEqual({ type: "ping" });
});

test("a revoked token signs out and ends the reconnecting", () => {
  const { socket, wires, onSignedOut } = start();
  wires[0].onclose({ code: 4401 });
  socket.wake();
  vi.advanceTimersByTime(120_000);
  expect(onSignedOut).toHaveBeenCalledOnce();
  expect(wires).toHaveLength(1);
});
