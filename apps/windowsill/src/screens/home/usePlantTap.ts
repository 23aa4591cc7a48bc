import { z } from "zod";
import { useDraft } from "../../hooks/useDraft";
import { useSend } from "../../hooks/useSend";

const lastTapSchema = z.string().nullable();

/** Only a day's first tap can grow the plant, so the rest never leave the phone. */
export function usePlantTap(today: string): { tap: () => Promise<void>; everTapped: boolean } {
  const { send } = useSend("tap");
  const [tappedOn, setTappedOn] = useDraft("plant.tappedOn", lastTapSchema, null);
  return {
    async tap() {
      if (tappedOn !== today && (await send())) setTappedOn(today);
    },
    everTapped: tappedOn !== null,
  };
}
