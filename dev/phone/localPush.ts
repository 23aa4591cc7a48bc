import type { Alert } from "@windowsill/shared/alerts";
import { announce } from "../../apps/windowsill/src/device/announce";
import type { Notifier } from "../../apps/windowsill/src/ports/notifier";
import type { PushService } from "../../apps/windowsill/src/ports/push";
import { showToast } from "./toast";

const RETRY_MS = 3000;

/** Push by long poll from the dev server, so it arrives only while the app is running. */
export function createLocalPush(apiUrl: string, notifier: Notifier | undefined): PushService {
  const url = `${apiUrl}/dev/push`;
  const listeners = new Set<(alert: Alert) => void>();
  let registration: { token: string; polling: AbortController } | null = null;

  async function deliver(alert: Alert): Promise<void> {
    if (notifier) await announce(notifier, [alert]);
    else showToast(alert);
    for (const listener of listeners) listener(alert);
  }

  async function poll(token: string, signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      try {
        const response = await fetch(`${url}?token=${token}`, { signal });
        const { alerts } = (await response.json()) as { alerts: Alert[] };
        for (const alert of alerts) await deliver(alert);
      } catch {
        await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
      }
    }
  }

  return {
    async register() {
      if (!registration) {
        const token = `local-${Math.random().toString(36).slice(2)}`;
        registration = { token, polling: new AbortController() };
        void poll(token, registration.polling.signal);
      }
      return registration.token;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        // The sign-in has ended, and whoever comes next gets a token of their own.
        registration?.polling.abort();
        registration = null;
      };
    },
    async send(toUserId, alert) {
      await fetch(url, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ toUserId, alert }),
      }).catch(() => undefined);
    },
  };
}
