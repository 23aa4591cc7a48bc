import { randomUUID } from "node:crypto";
import { Socket } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import type { Logger } from "pino";
import postgres from "postgres";
import { type Connector, connectingWith } from "./database";

const BEAT_MS = 250;
const RETRY_MS = 100;
// Beats are counted, not time, so that a pause in this process isn't taken for an outage.
const BEATS_OF_PATIENCE = 8;

export interface Watchdog {
  /** An unconnected socket that is destroyed if the database goes quiet. */
  newSocket(): Socket;
  /** For the pool that serves requests. It fails at once while the database is away. */
  connector: Connector;
  stop(): Promise<void>;
}

function silence(): Error {
  return Object.assign(new Error("The database isn't answering"), { code: "ETIMEDOUT" });
}

/**
 * Tells a database that has gone quiet from one that is merely busy, which a query timeout can't.
 * TCP would take minutes to notice, and a connection that only listens never would.
 */
export function startWatchdog(url: string, log: Logger): Watchdog {
  const name = `windowsill ${randomUUID()}`;
  const sockets = new Set<Socket>();
  let silentBeats = 0;
  let bytesHeard = 0;
  let watching = true;
  const isAway = (): boolean => silentBeats >= BEATS_OF_PATIENCE;

  function newSocket(): Socket {
    const socket = new Socket().setNoDelay();
    sockets.add(socket);
    // The drivers hear of an error too, though only once they have taken the socket.
    return socket.on("error", () => {}).on("close", () => sockets.delete(socket));
  }

  const probe = postgres(url, {
    max: 1,
    max_lifetime: null,
    connect_timeout: 1.2,
    backoff: () => RETRY_MS / 1000,
    socket: connectingWith(newSocket),
  });

  // PostgreSQL may not have seen the pool's connections end, and would hold their locks.
  function endAbandonedSessions(): Promise<unknown> {
    return probe`select pg_terminate_backend(pid) from pg_stat_activity where application_name = ${name}`;
  }

  async function keepAsking(): Promise<void> {
    while (watching) {
      const wasAway = isAway();
      const asking: Promise<unknown> = wasAway ? endAbandonedSessions() : probe`select 1`;
      const answered = await asking.then(
        () => true,
        (error: unknown) => error instanceof postgres.PostgresError,
      );
      if (answered && wasAway) log.warn("database is back");
      if (answered) silentBeats = 0;
      await sleep(answered ? BEAT_MS : RETRY_MS);
    }
  }

  void keepAsking();
  const beat = setInterval(() => {
    const bytesBefore = bytesHeard;
    bytesHeard = [...sockets].reduce((sum, socket) => sum + socket.bytesRead, 0);
    if (bytesHeard > bytesBefore && !isAway()) silentBeats = 0;
    if (++silentBeats !== BEATS_OF_PATIENCE) return;
    log.error("database is away");
    for (const socket of sockets) socket.destroy(silence());
  }, BEAT_MS);

  return {
    newSocket,
    connector: {
      name,
      newSocket(): Socket {
        if (isAway()) throw silence();
        return newSocket();
      },
    },
    stop(): Promise<void> {
      watching = false;
      clearInterval(beat);
      return probe.end({ timeout: 0 });
    },
  };
}
