import type { RefObject } from "react";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

/** The URI of a PNG of a view. For phones only. */
export async function captureView(view: View | RefObject<View | null>): Promise<string> {
  const file = await captureRef(view, { format: "png" });
  // iOS gives a bare path where Android gives a URI.
  return file.replace(/^\//, "file:///");
}
