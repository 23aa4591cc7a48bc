import { useState } from "react";
import { Animated, Easing, Platform } from "react-native";

type Timing = { duration?: number; delay?: number; easing?: (progress: number) => number };

export function useMotionValue(initial: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(initial));
  return value;
}

/** The app's short, soft movement, for opacity and transforms. */
export function ease(
  value: Animated.Value,
  toValue: number,
  timing: Timing = {},
): Animated.CompositeAnimation {
  return Animated.timing(value, {
    toValue,
    duration: 320,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== "web",
    ...timing,
  });
}

/** Maps one stretch of an animation to values, and holds still before and after it. */
export function during<Output extends number | string>(
  progress: Animated.Value | Animated.AnimatedInterpolation<number>,
  inputRange: number[],
  outputRange: Output[] & (number[] | string[]),
): Animated.AnimatedInterpolation<Output> {
  return progress.interpolate({ inputRange, outputRange, extrapolate: "clamp" });
}
