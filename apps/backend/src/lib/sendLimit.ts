import { Refusal } from "./refusal";

const SENDS_PER_MINUTE = 600;

export interface SendLimit {
  /** Counts one send, and refuses it if it is one too many. */
  count(userId: string, now: Date): void;
}

/** Counted in this process's memory, so that a send pays no round trip for it. */
export function createSendLimit(): SendLimit {
  const sends = new Map<string, number>();
  let countedMinute = 0;
  return {
    count(userId: string, now: Date): void {
      const minute = Math.floor(+now / 60_000);
      if (minute !== countedMinute) sends.clear();
      countedMinute = minute;
      const sent = sends.get(userId) ?? 0;
      if (sent >= SENDS_PER_MINUTE) throw new Refusal("throttled");
      sends.set(userId, sent + 1);
    },
  };
}
