import { z } from "zod";
import { useDraft } from "../../hooks/useDraft";
import { useSend } from "../../hooks/useSend";

const lastTapSchema = z.string();

/** Only a day's first tap can grow the plant, so the rest never leave the phone. */
export function usePlantTap(today: string): () => Promise<void> {
  const tap = useSend("tap");
  const [tappedOn, setTappedOn] = useDraft("plant.tappedOn", lastTapSchema, "");
  return async () => {
    if (tappedOn !== today && (await tap.send())) setTappedOn(today);
  };
}
