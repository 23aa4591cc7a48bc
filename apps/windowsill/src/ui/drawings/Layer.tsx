import type { ComponentProps, ReactElement, ReactNode } from "react";
import { Animated, StyleSheet } from "react-native";
import Svg from "react-native-svg";

type Props = {
  viewBox: string;
  style?: ComponentProps<typeof Animated.View>["style"];
  children: ReactNode;
};

/** One sheet of a drawing. Views can move off the JavaScript thread, which SVG shapes can't. */
export function Layer({ viewBox, style, children }: Props): ReactElement {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        {children}
      </Svg>
    </Animated.View>
  );
}
