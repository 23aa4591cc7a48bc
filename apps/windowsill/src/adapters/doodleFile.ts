import { limits } from "@windowsill/shared/limits";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { View } from "react-native";
import { captureView } from "./captureView";

/** The URI of a transparent PNG of the drawing in this view. */
export async function saveDoodle(ink: View): Promise<string> {
  // A capture is sized in points on iOS, so only resizing it gives exact pixels.
  const capture = await captureView(ink);
  const size = { width: limits.doodleSide, height: limits.doodleSide };
  const image = await ImageManipulator.manipulate(capture).resize(size).renderAsync();
  return (await image.saveAsync({ format: SaveFormat.PNG })).uri;
}
