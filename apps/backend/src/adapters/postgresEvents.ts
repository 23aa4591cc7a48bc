import { setTimeout as sleep } from "node:timers/promises";
import type { Logger } from "pino";
import type { Sql } from "postgres";
import { describeFailure, isOutage } from "../lib/failures";
import type { EventBus, Signal } from "../ports/events";

const CHANNEL = "windowsill_events";
// A notification holds 8,000 bytes, and a signal about 200.
const SIGNALS_PER_NOTIFICATION = 25;
const GATHERING_MS = 5;

interface PostgresEvents extends EventBus {
  /** Resolves once what has been published is sent, or can't be. */
  flush(): Promise<void>;
}

export function createPostgresEvents(client: Sql, log: Logger): PostgresEvents {
  const waiting: Signal[] = [];
  let sending: Promise<void> | undefined;

  // Notifications commit one at a time across the database, so a busy process sends them in bulk.
  async function sendWaiting(): Promise<void> {
    while (waiting.length > 0) {
      const batch = waiting.splice(0, SIGNALS_PER_NOTIFICATION);
      try {
        await client.notify(CHANNEL, JSON.stringify(batch));
        if (waiting.length < SIGNALS_PER_NOTIFICATION) await sleep(GATHERING_MS);
      } catch (error) {
        log.warn(describeFailure(error), "events not sent");
        if (!isOutage(error)) continue;
        // Other processes may have seen no gap, so these go out once the database is back.
        waiting.unshift(...batch);
        break;
      }
    }
    sending = undefined;
  }

  function startSending(): void {
    if (waiting.length > 0) sending ??= sendWaiting();
  }

  return {
    publish(signal: Signal): void {
      waiting.push(signal);
      startSending();
    },
    async listen(onSignal: (signal: Signal) => void, onGap: () => void): Promise<void> {
      await client.listen(
        CHANNEL,
        (payload) => {
          for (const signal of JSON.parse(payload) as Signal[]) onSignal(signal);
        },
        () => {
          startSending();
          onGap();
        },
      );
    },
    flush: async () => sending,
  };
}
