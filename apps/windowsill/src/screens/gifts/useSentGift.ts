import { useLayoutEffect, useState } from "react";
import { useDelivery } from "../../hooks/useDelivery";
import { useUnsent } from "../../hooks/useUnsent";
import type { Entry, SendKind, SendReply } from "../../sync/sends";
import { haptics } from "../../ui/haptics";

type Progress<K extends SendKind> = { entry: Entry | undefined; reply: SendReply<K> | undefined };

/** Follows an outbox entry to its 2xx, even one that was queued before the app restarted. */
export function useSentGift<K extends SendKind>(kind: K, key: string): Progress<K> {
  const entry = useUnsent<SendKind>(kind).find((unsent) => unsent.key === key);
  const [delivery, markTold] = useDelivery(kind);
  const [reply, setReply] = useState<SendReply<K>>();

  // Before the paint, so that no toast says it as well.
  useLayoutEffect(() => {
    if (delivery?.key !== key) return;
    setReply(delivery.reply);
    markTold();
    haptics.seal();
  }, [delivery, key, markTold]);

  return { entry, reply };
}
