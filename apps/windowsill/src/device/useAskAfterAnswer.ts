import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { useDelivery } from "../hooks/useDelivery";
import { useNotificationPermission } from "./useNotificationPermission";

/** A sealed answer gives notifications their reason, whichever screen is open when it arrives. */
export function useAskAfterAnswer(): void {
  const [sealed] = useDelivery("answer");
  const ask = useEffectEvent(useNotificationPermission().ask);

  useEffect(() => {
    // The one chance to ask isn't spent while nobody is looking.
    if (sealed && AppState.currentState !== "background") void ask();
  }, [sealed]);
}
