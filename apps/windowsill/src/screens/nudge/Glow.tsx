import { type ReactElement, useEffect } from "react";
import { Animated, StyleSheet, View, type ViewStyle } from "react-native";
import { Heart } from "../../ui/drawings/Heart";
import { during, ease, useMotionValue } from "../../ui/motion";
import { Text } from "../../ui/Text";
import { radius, useTheme } from "../../ui/theme";
import { useReducedMotion } from "../../ui/useReducedMotion";
import { useShortScreen } from "../../ui/useShortScreen";

type Props = {
  emoji: string | null | undefined;
  /** It beats once for each new id. */
  sentId: string | undefined;
};

export function Glow({ emoji, sentId }: Props): ReactElement {
  const { colors, shadow } = useTheme();
  const size = useShortScreen() ? 124 : 240;
  const beat = useMotionValue(0);
  const swell = useReducedMotion() ? 1 : 1.12;

  useEffect(() => {
    if (!sentId) return;
    beat.setValue(0);
    ease(beat, 1, { duration: 800 }).start();
  }, [beat, sentId]);

  const disc = (share: number): ViewStyle[] => [
    styles.disc,
    { width: size * share, height: size * share },
  ];
  const transform = [{ scale: during(beat, [0, 0.5, 1], [1, swell, 1]) }];
  return (
    <Animated.View aria-hidden style={[styles.glow, { width: size, height: size, transform }]}>
      <View style={[disc(1), { backgroundColor: colors.waxTint, opacity: 0.55 }]} />
      <View style={[disc(0.8), { backgroundColor: colors.wax, opacity: 0.09 }]} />
      <View style={[disc(0.6), { backgroundColor: colors.card, boxShadow: shadow }]}>
        {emoji ? (
          <Text allowFontScaling={false} style={{ fontSize: size * 0.28, lineHeight: size * 0.38 }}>
            {emoji}
          </Text>
        ) : (
          <Heart size={size * 0.36} />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  glow: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  disc: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
