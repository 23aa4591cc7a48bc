import type { WorldEvent } from "@windowsill/shared/events";

/** For the sockets of the users in `to`: an event to pass on, or sign-ins that have ended. */
export type Signal = { to: string[] | "everyone" } & (
  | { event: WorldEvent }
  | { endedSessions: string[] }
);

export interface EventBus {
  /** Reaches every process. Call it after the commit. */
  publish(signal: Signal): void;
  /** `onGap` is called whenever signals may have been missed. */
  listen(onSignal: (signal: Signal) => void, onGap: () => void): Promise<void>;
}
