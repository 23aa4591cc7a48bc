import { useState } from "react";
import type { Optionally } from "../api/client";
import type { EntryStatus, SendArgs, SendKind, SendReply } from "../sync/sends";
import { useAccount } from "./useAccount";
import { useDelivery } from "./useDelivery";
import { useTask } from "./useTask";
import { useUnsent } from "./useUnsent";

export const NOT_STORED = "This couldn’t be saved on your device. Free some space and try again.";

interface Sender<K extends SendKind> {
  /** Resolves to whether it is safely in the outbox. Only then may its draft be cleared. */
  send(...args: Optionally<SendArgs<K>>): Promise<boolean>;
  status: "idle" | EntryStatus | "delivered";
  reply: SendReply<K> | undefined;
  /** Why it was refused or couldn't be stored. */
  error: string | undefined;
  code: string | null;
}

/** Queues sends of one kind, and follows the latest of them to its delivery. */
export function useSend<K extends SendKind>(kind: K): Sender<K> {
  const { outbox } = useAccount();
  const [latestKey, setLatestKey] = useState<string>();
  const entry = useUnsent<SendKind>(kind).find(({ key }) => key === latestKey);
  const [lastDelivery] = useDelivery(kind);
  const delivery = lastDelivery?.key === latestKey ? lastDelivery : undefined;
  const storing = useTask(async (...args: Optionally<SendArgs<K>>) => {
    setLatestKey(undefined);
    setLatestKey((await outbox.send(kind, ...args)).key);
  });
  const undelivered = entry?.status ?? (storing.busy ? "sending" : "idle");

  return {
    send: async (...args) => (await storing.run(...args)) !== null,
    status: delivery ? "delivered" : undelivered,
    reply: delivery?.reply,
    error: storing.error ? NOT_STORED : entry?.refusal?.message,
    code: entry?.refusal?.code ?? null,
  };
}
