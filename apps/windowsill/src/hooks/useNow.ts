import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useAccount } from "./useAccount";

/** The server's time, which moves on every `everyMs`. The phone's own clock may be wrong. */
export function useNow(everyMs = 30_000): Date {
  const { clock } = useAccount();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const tick = (): void => setNow(clock.now());
    const timer = setInterval(tick, everyMs);
    const unsubscribe = clock.store.subscribe(tick);
    const appState = AppState.addEventListener("change", tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
      appState.remove();
    };
  }, [clock, everyMs]);

  return now;
}
