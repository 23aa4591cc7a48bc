import { type RitualSummary, ritualsApi } from "@windowsill/shared/rituals";
import { useRead } from "../../hooks/useRead";

/** Reads ahead, so that the ritual or its reveal opens at once, and with no connection. */
export function useKeptAtHand({ id, state }: RitualSummary): void {
  const revealed = state === "revealed";
  useRead(ritualsApi.read, { id }, { enabled: !revealed });
  useRead(ritualsApi.reveal, { id }, { enabled: revealed });
}
