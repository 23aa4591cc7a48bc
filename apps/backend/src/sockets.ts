import type { Server } from "node:http";
import { socket as protocol, type WorldEvent } from "@windowsill/shared/events";
import { tokenSchema } from "@windowsill/shared/signIn";
import { type RawData, type WebSocket, WebSocketServer } from "ws";
import type { Dependencies } from "./dependencies";
import { describeFailure } from "./lib/failures";
import { Refusal } from "./lib/refusal";
import type { Signal } from "./ports/events";
import { endedAmong } from "./services/sessions";
import { beginVisit } from "./services/visit";

const MAX_MESSAGE_BYTES = 1024;
const MAX_MESSAGES_PER_SWEEP = 120;
const MAX_SOCKETS_PER_USER = 10;
const GREETING_MS = 10_000;
const GOODBYE_MS = 500;
const SWEEP_MS = 3 * protocol.heartbeatSeconds * 1000;
const closeCodes = { goingAway: 1001, overLimit: 1008, tryAgain: 1013 };

interface Listener {
  socket: WebSocket;
  sessionId: string;
  messages: number;
}

function tell(socket: WebSocket, event: WorldEvent): void {
  socket.send(JSON.stringify(event));
}

function tokenIn(greeting: RawData): string {
  try {
    return tokenSchema.parse(JSON.parse(String(greeting))).token;
  } catch {
    throw new Refusal("signed_out");
  }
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
  const everyone = (): Listener[] => [...byUser.values()].flat();

  function enrol(userId: string, listener: Listener): void {
    const { socket } = listener;
    const listeners = [...(byUser.get(userId) ?? []), listener];
    if (listeners.length > MAX_SOCKETS_PER_USER)
      listeners.shift()?.socket.close(closeCodes.overLimit);
    byUser.set(userId, listeners);
    socket.on("close", () => {
      const rest = byUser.get(userId)?.filter((other) => other !== listener) ?? [];
      if (rest.length > 0) byUser.set(userId, rest);
      else byUser.delete(userId);
    });
    socket.on("message", () => {
      if (++listener.messages > MAX_MESSAGES_PER_SWEEP) socket.close(closeCodes.overLimit);
      else tell(socket, { type: "pong" });
    });
  }

  async function greet(socket: WebSocket, greeting: RawData): Promise<void> {
    try {
      const { userId, sessionId } = await beginVisit(deps, tokenIn(greeting));
      if (socket.readyState !== socket.OPEN) return;
      enrol(userId, { socket, sessionId, messages: 0 });
      tell(socket, { type: "ready" });
    } catch (error) {
      socket.close(error instanceof Refusal ? protocol.signedOutCode : closeCodes.tryAgain);
    }
  }

  function deliver(signal: Signal): void {
    const { to } = signal;
    const listeners = to === "everyone" ? everyone() : to.flatMap((id) => byUser.get(id) ?? []);
    for (const { socket, sessionId } of listeners) {
      if ("event" in signal) tell(socket, signal.event);
      else if (signal.endedSessions.includes(sessionId)) socket.close(protocol.signedOutCode);
    }
  }

  // The signal that a sign-in has ended can be lost, in an outage or with its process.
  function dropSignedOut(): void {
    const sessionIds = everyone().map(({ sessionId }) => sessionId);
    endedAmong(deps.db, sessionIds).then(
      (endedSessions) => deliver({ to: "everyone", endedSessions }),
      (error: unknown) => deps.log.warn(describeFailure(error), "sockets not checked"),
    );
  }

  sockets.on("error", (error) => deps.log.error(describeFailure(error), "connection not accepted"));
  sockets.on("connection", (socket) => {
    const patience = setTimeout(() => socket.terminate(), GREETING_MS).unref();
    socket.on("error", () => socket.close());
    socket.on("pong", () => unanswered.delete(socket));
    // Pongs would pile up in memory for a client that pings and never reads.
    socket.on("ping", () => socket.bufferedAmount > MAX_MESSAGE_BYTES && socket.terminate());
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
    for (const listener of everyone()) listener.messages = 0;
    dropSignedOut();
  }, SWEEP_MS);

  await deps.events.listen(deliver, () => {
    deliver({ to: "everyone", event: { type: "refetch" } });
    dropSignedOut();
  });

  return () => {
    clearInterval(sweep);
    sockets.close();
    for (const socket of sockets.clients) {
      socket.close(closeCodes.goingAway);
      setTimeout(() => socket.terminate(), GOODBYE_MS).unref();
    }
  };
}
