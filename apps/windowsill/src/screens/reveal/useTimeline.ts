import { useEffect, useEffectEvent } from "react";
import { type Animated, Easing } from "react-native";
import { ease, useMotionValue } from "../../ui/motion";

type Timeline = { playing?: boolean; delay?: number; duration: number; onEnd?: () => void };

/** Runs evenly from 0 to 1, once. `onEnd` isn't called if the scene is left before then. */
export function useTimeline({ playing = true, delay, duration, onEnd }: Timeline): Animated.Value {
  const progress = useMotionValue(0);
  const end = useEffectEvent(() => onEnd?.());

  useEffect(() => {
    if (!playing) return undefined;
    const animation = ease(progress, 1, { delay, duration, easing: Easing.linear });
    animation.start(({ finished }) => finished && end());
    return () => animation.stop();
  }, [progress, playing, delay, duration]);

  return progress;
}
