import { useCallback } from "react";
import { useStore } from "zustand";
import type { SendKind, SendReply } from "../sync/sends";
import { useAccount } from "./useAccount";

type Delivery<K extends SendKind> = { key: string; reply: SendReply<K> } | undefined;

/** The latest send of a kind that the server accepted, until someone has told the person of it. */
export function useDelivery<K extends SendKind>(
  kind: K,
): [delivery: Delivery<K>, markTold: () => void] {
  const { store } = useAccount().outbox;
  const delivery = useStore(store, ({ deliveries }) => deliveries[kind]);
  const markTold = useCallback(
    () =>
      store.setState(({ deliveries }) => ({ deliveries: { ...deliveries, [kind]: undefined } })),
    [store, kind],
  );
  return [delivery as Delivery<K>, markTold];
}
