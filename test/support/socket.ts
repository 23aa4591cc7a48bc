import { on, once } from "node:events";
import { WebSocket } from "ws";

/** Opens the events socket. `next` gives each event in turn, and `closed` the close code. */
export async function openSocket(port, options) {
  const socket = new WebSocket(`ws://127.0.0.1:${port}/events`, options);
  const messages = on(socket, "message");
  const closed = new Promise((resolve) => socket.on("close", resolve));
  await once(socket, "open");
  const next = async () => JSON.parse((await messages.next()).value[0]);
  const send = (message) => socket.send(JSON.stringify(message));
  return { socket, send, next, closed };
}

export async function listenAs({ token }, port, options) {
  const listener = await openSocket(port, options);
  listener.send({ token });
  const { type } = await listener.next();
  if (type !== "ready") throw new Error(`The greeting was answered with ${type}`);
  return listener;
}
