import { accountApi } from "@windowsill/shared/account";
import type { WorldEvent } from "@windowsill/shared/events";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import { isUnreachable } from "../api/failure";
import { useAccount } from "./useAccount";
import { useRead } from "./useRead";

/** The account repeats this read whenever a call goes unanswered or the socket drops. */
export function useOffline(): boolean {
  return isUnreachable(useRead(accountApi.me).error);
}

export function useSocketUp(): boolean {
  return useStore(useAccount().socket.store, ({ up }) => up);
}

export function useWorldEvents(listener: (event: WorldEvent) => void): void {
  const { socket } = useAccount();
  const onEvent = useEffectEvent(listener);
  useEffect(() => socket.subscribe((event) => onEvent(event)), [socket]);
}
