import type { Alert } from "@windowsill/shared/alerts";

/** A push provider. It shows what it receives; its failures are silent, as badges cover them. */
export interface PushService {
  /** Starts receiving, and gives this device's push token. Safe to call on every launch. */
  register(): Promise<string>;
  /** Hears each alert that the provider shows. Returns the way to stop listening. */
  onMessage(listener: (alert: Alert) => void): () => void;
  send(toUserId: string, alert: Alert): Promise<void>;
}
