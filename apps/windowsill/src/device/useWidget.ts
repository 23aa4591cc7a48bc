import { focusManager } from "@tanstack/react-query";
import type { WorldEvent } from "@windowsill/shared/events";
import { useEffect } from "react";
import { useAccount } from "../hooks/useAccount";
import { useServices } from "../hooks/useServices";
import { ownerKey } from "../state/owner";
import { keepWidget } from "./keepWidget";
import { useChores } from "./useChores";

const unrelated: WorldEvent["type"][] = ["pong", "line_changed", "dates_changed"];

export function useWidget(): void {
  const { widget, push } = useServices();
  const account = useAccount();
  const quietly = useChores();

  useEffect(() => {
    if (!widget) return;
    const keeper = keepWidget(widget, account.client, ownerKey(account));
    const refresh = (): void => void quietly(keeper.refresh());
    const stops = [
      keeper.stop,
      account.socket.subscribe(({ type }) => unrelated.includes(type) || refresh()),
      focusManager.subscribe((focused) => focused && refresh()),
      push?.onMessage(refresh),
    ];
    refresh();
    return () => {
      for (const stop of stops) stop?.();
    };
  }, [widget, push, account, quietly]);
}
