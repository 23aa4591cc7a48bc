import { useWindowDimensions } from "react-native";

const LARGE_FROM = 1.3;

/** Text that is pinned to an edge grows only this much, or it would leave the page no room. */
export const pinnedText = { maxFontSizeMultiplier: 1.4 };

export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FROM;
}
