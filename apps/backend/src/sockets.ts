import type { Server } from "node:http";
import { socket as protocol, type WorldEvent } from "@windowsill/shared/events";
import { tokenSchema } from "@windowsill/shared/signIn";
import { type RawData, type WebSocket, WebSocketServer } from "ws";
import type { Dependencies } from "./dependencies";
import { isOutage } from "./lib/failures";
import type { Signal } from "./ports/events";
import { beginVisit } from "./services/visit";

const MAX_MESSAGE_BYTES = 1024;
const MAX_SOCKETS_PER_USER = 10;
const GREETING_MS = 10_000;
const SWEEP_MS = 3 * protocol.heartbeatSeconds * 1000;
const closeCodes = { goingAway: 1001, overLimit: 1008, tryAgain: 1013 };

interface Listener {
  socket: WebSocket;
  sessionId: string;
}

function tell(socket: WebSocket, event: WorldEvent): void {
  socket.send(JSON.stringify(event));
}

/** Serves the events socket on an HTTP server. Resolves to the function that stops it. */
export async function serveSockets(deps: Dependencies, server: Server): Promise<() => void> {
  const sockets = new WebSocketServer({
    server,
    path: protocol.path,
    maxPayload: MAX_MESSAGE_BYTES,
  });
  const byUser = new Map<string, Listener[]>();
  const unanswered = new WeakSet<WebSocket>();

  function enrol(userId: string, listener: Listener): void {
    const listeners = [...(byUser.get(userId) ?? []), listener];
    if (listeners.length > MAX_SOCKETS_PER_USER)
      listeners.shift()?.socket.close(closeCodes.overLimit);
    byUser.set(userId, listeners);
    listener.socket.on("close", () => {
      const rest = byUser.get(userId)?.filter((other) => other !== listener) ?? [];
      if (rest.length > 0) byUser.set(userId, rest);
      else byUser.delete(userId);
    });
  }

  async function greet(socket: WebSocket, greeting: RawData): Promise<void> {
    try {
      const { token } = tokenSchema.parse(JSON.parse(String(greeting)));
      const { userId, sessionId } = await beginVisit(deps, token);
      if (socket.readyState !== socket.OPEN) return;
      enrol(userId, { socket, sessionId });
      socket.on("message", () => tell(socket, { type: "pong" }));
      tell(socket, { type: "ready" });
    } catch (error) {
      socket.close(isOutage(error) ? closeCodes.tryAgain : protocol.signedOutCode);
    }
  }

  function deliver(signal: Signal): void {
    const userIds = signal.to === "everyone" ? [...byUser.keys()] : signal.to;
    for (const { socket, sessionId } of userIds.flatMap((userId) => byUser.get(userId) ?? [])) {
      if ("event" in signal) tell(socket, signal.event);
      else if (signal.endedSessions.includes(sessionId)) socket.close(protocol.signedOutCode);
    }
  }

  sockets.on("connection", (socket) => {
    const patience = setTimeout(() => socket.terminate(), GREETING_MS).unref();
    socket.on("error", () => socket.close());
    socket.on("pong", () => unanswered.delete(socket));
    socket.once("message", (greeting) => {
      clearTimeout(patience);
      void greet(socket, greeting);
    });
  });

  // A phone that loses its signal never says goodbye.
  const sweep = setInterval(() => {
    for (const socket of sockets.clients) {
      if (unanswered.has(socket)) socket.terminate();
      else socket.ping();
      unanswered.add(socket);
    }
  }, SWEEP_MS);

  await deps.events.listen(deliver, () => deliver({ to: "everyone", event: { type: "refetch" } }));

  return () => {
    clearInterval(sweep);
    sockets.close();
    for (const socket of sockets.clients) socket.close(closeCodes.goingAway);
  };
}
