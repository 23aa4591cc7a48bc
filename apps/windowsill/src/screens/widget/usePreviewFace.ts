import type { Home } from "@windowsill/shared/home";
import { stageNames } from "@windowsill/shared/plant";
import { useImage } from "../../hooks/useImage";

export type PreviewFace = { caption: string; doodleUri: string | undefined };

export function usePreviewFace({ doodle, partner, plant }: Home): PreviewFace {
  const { uri } = useImage(doodle?.imageUrl ?? null);
  return { doodleUri: uri, caption: uri ? `From ${partner.name}` : stageNames[plant.stage] };
}
