import { useState } from "react";
import type { Optionally } from "../api/client";
import type { EntryStatus, SendArgs, SendKind, SendReply } from "../sync/sends";
import { useAccount } from "./useAccount";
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
  retry(): void;
  discard(): void;
  /** Stops following the send, which carries on. */
  reset(): void;
}

/** Queues sends of one kind, and follows the latest of them to its delivery. */
export function useSend<K extends SendKind>(kind: K): Sender<K> {
  const { outbox } = useAccount();
  const [latest, setLatest] = useState<{ key: string; delivery?: { reply: SendReply<K> } }>();
  const entry = useUnsent<SendKind>(kind).find(({ key }) => key === latest?.key);
  const storing = useTask(async (...args: Optionally<SendArgs<K>>) => {
    setLatest(undefined);
    const { key, delivered } = await outbox.send(kind, ...args);
    setLatest({ key });
    void delivered.then((reply) =>
      setLatest((current) => (current?.key === key ? { key, delivery: { reply } } : current)),
    );
  });
  const undelivered = entry?.status ?? (storing.busy ? "sending" : "idle");

  return {
    send: async (...args) => (await storing.run(...args)) !== null,
    status: latest?.delivery ? "delivered" : undelivered,
    reply: latest?.delivery?.reply,
    error: storing.error ? NOT_STORED : entry?.refusal?.message,
    code: entry?.refusal?.code ?? null,
    retry: () => entry && outbox.retry(entry.key),
    discard: () => entry && outbox.discard(entry.key),
    reset() {
      setLatest(undefined);
      storing.reset();
    },
  };
}
