import type { Alert } from "@windowsill/shared/alerts";

export interface PushService {
  /** Delivers to the device that registered this token. A failure is logged and dropped. */
  send(pushToken: string, alert: Alert): Promise<void>;
}
