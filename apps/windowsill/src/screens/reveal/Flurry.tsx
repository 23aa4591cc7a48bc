import Leaf from "lucide-react-native/icons/leaf";
import type { ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { during } from "../../ui/motion";
import { useTheme } from "../../ui/theme";
import { useReducedMotion } from "../../ui/useReducedMotion";

const leaves = [
  { x: -150, y: -40, spin: -150, size: 18 },
  { x: -112, y: -104, spin: -100, size: 24 },
  { x: -58, y: -72, spin: -70, size: 16 },
  { x: -20, y: -132, spin: -50, size: 22 },
  { x: 34, y: -88, spin: -10, size: 17 },
  { x: 78, y: -124, spin: 20, size: 25 },
  { x: 118, y: -76, spin: 50, size: 18 },
  { x: 152, y: -28, spin: 80, size: 21 },
];
const FLIGHT = [0, 0.2, 0.55, 1];

/** A handful of leaves, thrown up for a match. */
export function Flurry({ progress }: { progress: Animated.Value }): ReactNode {
  const { colors } = useTheme();
  if (useReducedMotion()) return null;
  const opacity = during(progress, [0, 0.08, 0.6, 1], [0, 1, 1, 0]);
  return (
    <View aria-hidden style={styles.origin}>
      {leaves.map(({ x, y, spin, size }) => {
        const transform = [
          { translateX: during(progress, FLIGHT, [0, x * 0.55, x * 0.9, x]) },
          { translateY: during(progress, FLIGHT, [0, y * 0.65, y, y * 0.88]) },
          { rotate: during(progress, [0, 1], ["-45deg", `${spin}deg`]) },
        ];
        return (
          <Animated.View key={x} style={[styles.leaf, { opacity, transform }]}>
            <Leaf size={size} color={colors.leaf} fill={colors.leafTint} />
          </Animated.View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: "absolute", top: "30%", left: "47%", pointerEvents: "none" },
  leaf: { position: "absolute" },
});
