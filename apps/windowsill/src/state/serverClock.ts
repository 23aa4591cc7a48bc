import { instantSchema } from "@windowsill/shared/fields";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

const timedReply = z.object({ now: instantSchema });
/** A smaller difference is only the network's delay. */
const TOLERANCE_MS = 1000;

export interface ServerClock {
  store: StoreApi<{ aheadMs: number }>;
  now(): Date;
  learnFrom(reply: unknown): void;
}

export function createServerClock(): ServerClock {
  const store = createStore(() => ({ aheadMs: 0 }));
  return {
    store,
    now: () => new Date(Date.now() + store.getState().aheadMs),
    learnFrom(reply) {
      const now = timedReply.safeParse(reply).data?.now;
      if (!now) return;
      const aheadMs = Date.parse(now) - Date.now();
      if (Math.abs(aheadMs - store.getState().aheadMs) > TOLERANCE_MS) store.setState({ aheadMs });
    },
  };
}
