import { limits } from "@windowsill/shared/limits";
import type { View } from "react-native";
import { loadImage, paint } from "./browserCanvas";

// view-shot paints a white background in browsers, so the view's SVG is painted instead.
export async function saveDoodle(ink: View): Promise<string> {
  const svg = (ink as unknown as HTMLElement).querySelector("svg");
  if (!svg) throw new Error("This view holds no drawing.");
  const markup = encodeURIComponent(new XMLSerializer().serializeToString(svg));
  const image = await loadImage(`data:image/svg+xml,${markup}`);
  const size = { width: limits.doodleSide, height: limits.doodleSide };
  return paint(image, size, "transparent").toDataURL("image/png");
}
