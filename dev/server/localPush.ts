import { EventEmitter, once } from "node:events";
import type { PushService } from "@windowsill/backend/ports/push";
import type { Alert } from "@windowsill/shared/alerts";

export interface LocalPush extends PushService {
  /** Hands over a device's alerts. If it has none, waits for one until `signal` aborts. */
  collect(pushToken: string, signal: AbortSignal): Promise<Alert[]>;
}

export function createLocalPush(): LocalPush {
  const undelivered = new Map<string, Alert[]>();
  const arrivals = new EventEmitter();
  return {
    async send(pushToken: string, alert: Alert): Promise<void> {
      undelivered.set(pushToken, [...(undelivered.get(pushToken) ?? []), alert]);
      arrivals.emit(`for ${pushToken}`);
    },
    async collect(pushToken: string, signal: AbortSignal): Promise<Alert[]> {
      if (!undelivered.has(pushToken)) {
        await once(arrivals, `for ${pushToken}`, { signal }).catch(() => {});
      }
      const alerts = undelivered.get(pushToken) ?? [];
      undelivered.delete(pushToken);
      return alerts;
    },
  };
}
