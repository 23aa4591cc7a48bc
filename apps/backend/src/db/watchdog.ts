import { Socket } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import type { Logger } from "pino";
import postgres from "postgres";
import { connectingWith } from "./database";

const BEAT_MS = 250;
const RETRY_MS = 100;
// Beats are counted, not time, so that a pause in this process isn't taken for an outage.
const BEATS_OF_PATIENCE = 8;

export interface Watchdog {
  /** An unconnected socket that is destroyed if the database goes quiet. */
  newSocket(): Socket;
  /** The same, but it throws while the database is away. */
  newSocketOrFail(): Socket;
  stop(): Promise<void>;
}

function silence(): Error {
  return Object.assign(new Error("The database isn't answering"), { code: "ETIMEDOUT" });
}

/**
 * Tells a database that has gone quiet from one that is merely busy, which a query timeout can't.
 * TCP would take minutes to notice, and a connection that only listens never would.
 */
export async function startWatchdog(url: string, log: Logger): Promise<Watchdog> {
  const sockets = new Set<Socket>();
  let silentBeats = 0;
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
    connect_timeout: 1.5,
    backoff: () => RETRY_MS / 1000,
    socket: connectingWith(newSocket),
  });

  async function keepAsking(): Promise<void> {
    while (watching) {
      const answered = await probe`select 1`.then(
        () => true,
        (error: unknown) => error instanceof postgres.PostgresError,
      );
      if (answered && isAway()) log.warn("database is back");
      if (answered) silentBeats = 0;
      await sleep(answered ? BEAT_MS : RETRY_MS);
    }
  }

  await probe`select 1`;
  void keepAsking();
  const beat = setInterval(() => {
    if (++silentBeats !== BEATS_OF_PATIENCE) return;
    log.error("database is away");
    for (const socket of sockets) socket.destroy(silence());
  }, BEAT_MS);

  return {
    newSocket,
    newSocketOrFail(): Socket {
      if (isAway()) throw silence();
      return newSocket();
    },
    stop(): Promise<void> {
      watching = false;
      clearInterval(beat);
      return probe.end({ timeout: 0 });
    },
  };
}
