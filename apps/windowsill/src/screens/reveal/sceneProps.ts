import type { Reveal } from "@windowsill/shared/rituals";
import type { Animated } from "react-native";
import type { Pair } from "./story";

export type SceneProps = {
  reveal: Reveal;
  pair: Pair;
  /** From 0 to 1, both answers come into view. */
  turning: Animated.Value;
  /** From 0 to 1, straight afterwards. */
  settling: Animated.Value;
};
