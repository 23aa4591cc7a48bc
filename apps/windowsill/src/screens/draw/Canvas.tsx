import { type ReactElement, type Ref, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../ui/Text";
import { lightColors, radius, space, useTheme } from "../../ui/theme";
import { doodlePaper } from "../doodles/DoodleTile";
import type { Pen, Stroke } from "./drawing";
import { Ink } from "./Ink";
import { WetInk } from "./WetInk";

type Props = {
  strokes: Stroke[];
  /** Without one, the canvas takes no ink. */
  pen: Pen | null;
  onStroke: (stroke: Stroke) => void;
  /** The finished strokes, with no paper behind them. */
  inkRef: Ref<View>;
};

/** The largest square that fits, since a page that scrolled would fight the finger. */
export function Canvas({ strokes, pen, onStroke, inkRef }: Props): ReactElement {
  const { shadow } = useTheme();
  const [side, setSide] = useState(0);
  return (
    <View
      testID="easel"
      onLayout={({ nativeEvent: { layout } }) => setSide(Math.min(layout.width, layout.height))}
      style={styles.easel}
    >
      <View style={[styles.paper, { width: side, height: side, boxShadow: shadow }]}>
        {strokes.length === 0 && (
          <Text variant="caption" centred style={styles.hint}>
            Draw with your finger
          </Text>
        )}
        <View ref={inkRef} collapsable={false} style={StyleSheet.absoluteFill}>
          <Ink strokes={strokes} />
        </View>
        {pen && <WetInk side={side} pen={pen} onStroke={onStroke} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  easel: { flex: 1, alignItems: "center", justifyContent: "center" },
  paper: {
    justifyContent: "flex-end",
    backgroundColor: doodlePaper.backgroundColor,
    borderRadius: radius.lg,
    overflow: "hidden",
  },
  hint: { padding: space.lg, color: lightColors.softInk },
});
