import type { ReactElement } from "react";
import { Easing, StyleSheet, View } from "react-native";
import { ease, useMotionValue } from "../motion";
import { Touchable } from "../Touchable";
import { radius } from "../theme";
import { useReducedMotion } from "../useReducedMotion";
import { Layer } from "./Layer";
import { Plant } from "./Plant";
import { WindowView } from "./WindowView";

export const WINDOW_SHAPE = 300 / 216;

type Props = {
  hour: number;
  growth: number;
  generation: number;
  width?: number;
  onPress?: () => void;
  label?: string;
};

export function WindowScene({
  hour,
  growth,
  generation,
  width = 320,
  onPress,
  label = "Tend your plant",
}: Props): ReactElement {
  const sway = useMotionValue(0);
  const reducedMotion = useReducedMotion();
  const frame = [styles.frame, { width }];

  function press(): void {
    onPress?.();
    if (reducedMotion) return;
    sway.setValue(0);
    ease(sway, 1, { duration: 1400, easing: Easing.out(Easing.quad) }).start();
  }

  const scene = (
    <View aria-hidden style={styles.scene}>
      <Layer viewBox="0 0 300 216">
        <WindowView hour={hour} />
      </Layer>
      <View style={styles.onSill}>
        <Plant growth={growth} generation={generation} size="100%" sway={sway} />
      </View>
    </View>
  );
  if (!onPress) return <View style={frame}>{scene}</View>;
  return (
    <Touchable aria-label={label} onPress={press} style={frame}>
      {scene}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center", maxWidth: "100%", borderRadius: radius.md },
  scene: { width: "100%", aspectRatio: WINDOW_SHAPE, pointerEvents: "none" },
  onSill: {
    position: "absolute",
    top: "7%",
    bottom: "6.8%",
    left: 0,
    right: 0,
    alignItems: "center",
  },
});
