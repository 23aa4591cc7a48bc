import type { Clock } from "@windowsill/backend/ports/clock";

export interface SettableClock extends Clock {
  /** Jumps to an instant and runs on from there. Null returns to real time. */
  set(instant: string | Date | null): void;
}

export function createSettableClock(): SettableClock {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set(instant: string | Date | null): void {
      offset = instant === null ? 0 : +new Date(instant) - Date.now();
    },
  };
}
