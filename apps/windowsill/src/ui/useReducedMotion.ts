import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

// Asked once for the whole app, so that a view knows the answer before its first frame.
export const useReducedMotion: () => boolean = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => set(reduced));
  AccessibilityInfo.addEventListener("reduceMotionChanged", (reduced) => set(reduced));
  return false;
});
