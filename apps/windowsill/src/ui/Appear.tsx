import { type ReactElement, type ReactNode, useEffect } from "react";
import { Animated, type StyleProp, type ViewStyle } from "react-native";
import { during, ease, useMotionValue } from "./motion";
import { space } from "./theme";
import { useReducedMotion } from "./useReducedMotion";

type Props = { delay?: number; style?: StyleProp<ViewStyle>; children: ReactNode };

export function Appear({ delay = 0, style, children }: Props): ReactElement {
  const shown = useMotionValue(0);
  const rise = useReducedMotion() ? 0 : space.md;

  useEffect(() => {
    const animation = ease(shown, 1, { delay });
    animation.start();
    return () => animation.stop();
  }, [shown, delay]);

  const transform = [{ translateY: during(shown, [0, 1], [rise, 0]) }];
  return <Animated.View style={[{ opacity: shown, transform }, style]}>{children}</Animated.View>;
}
