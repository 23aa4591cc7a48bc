import type { Logger } from "pino";
import type { Sql } from "postgres";
import { describeFailure } from "../lib/failures";
import type { EventBus, Signal } from "../ports/events";

const CHANNEL = "windowsill_events";
// A notification holds 8,000 bytes, and a signal about 200.
const SIGNALS_PER_NOTIFICATION = 25;

export function createPostgresEvents(client: Sql, log: Logger): EventBus {
  const waiting: Signal[] = [];
  let sending = false;

  // Notifications commit one at a time across the database, so a busy process sends them in bulk.
  async function sendWaiting(): Promise<void> {
    sending = true;
    while (waiting.length > 0) {
      await client
        .notify(CHANNEL, JSON.stringify(waiting.splice(0, SIGNALS_PER_NOTIFICATION)))
        .catch((error: unknown) => log.warn(describeFailure(error), "events not sent"));
    }
    sending = false;
  }

  return {
    publish(signal: Signal): void {
      waiting.push(signal);
      if (!sending) void sendWaiting();
    },
    async listen(onSignal: (signal: Signal) => void, onGap: () => void): Promise<void> {
      await client.listen(
        CHANNEL,
        (payload) => {
          for (const signal of JSON.parse(payload) as Signal[]) onSignal(signal);
        },
        onGap,
      );
    },
  };
}
