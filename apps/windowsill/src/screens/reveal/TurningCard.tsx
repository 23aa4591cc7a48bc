import Sprout from "lucide-react-native/icons/sprout";
import type { ReactElement, ReactNode } from "react";
import { Animated, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Icon } from "../../ui/Icon";
import { during } from "../../ui/motion";
import { Text } from "../../ui/Text";
import { radius, space, type Tone, useTheme } from "../../ui/theme";
import { useReducedMotion } from "../../ui/useReducedMotion";

type Props = {
  tone: Tone;
  name: string;
  turning: Animated.Value;
  /** A letter turns top over bottom, as it would unfold. */
  letter?: boolean;
  /** How far it has taken on the colour of what is shared. */
  shared?: Animated.AnimatedInterpolation<number>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

const TURN = [0, 0.25, 0.5, 0.501, 0.75, 1];
const ANGLES = ["0deg", "24deg", "90deg", "-90deg", "-24deg", "0deg"];

export function TurningCard(props: Props): ReactElement {
  const { tone, name, turning, letter, shared, style, children } = props;
  const { colors, shadow } = useTheme();
  const reducedMotion = useReducedMotion();
  const angle = during(turning, TURN, ANGLES);
  const transform = [{ perspective: 1000 }, letter ? { rotateX: angle } : { rotateY: angle }];
  // The back gives way to the face while the card is edge-on.
  const backOpacity = during(turning, reducedMotion ? [0, 1] : [0.5, 0.501], [1, 0]);
  // Android fades each layer by itself, so a card that is fading in would show through its back.
  const faceOpacity = during(turning, [0, 0.01], [0, 1]);

  return (
    <Animated.View
      style={[
        styles.card,
        { backgroundColor: colors[`${tone}Tint`], boxShadow: shadow },
        !reducedMotion && { transform },
        style,
      ]}
    >
      {shared && (
        <Animated.View
          style={[styles.side, { backgroundColor: colors.leafTint, opacity: shared }]}
        />
      )}
      <Animated.View style={[styles.face, { opacity: faceOpacity }]}>
        <Text variant="eyebrow" tone={tone} numberOfLines={1}>
          {name}
        </Text>
        {children}
      </Animated.View>
      <Animated.View style={[styles.side, { backgroundColor: colors[tone], opacity: backOpacity }]}>
        <View style={[styles.emblem, { borderColor: colors[`${tone}Tint`] }]}>
          <Icon icon={Sprout} size={40} tone={`${tone}Tint`} />
        </View>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: space.lg, borderRadius: radius.lg },
  face: { flexGrow: 1, gap: space.sm },
  side: { position: "absolute", inset: 0, borderRadius: radius.lg, pointerEvents: "none" },
  emblem: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    margin: space.sm,
    borderWidth: 1.5,
    borderRadius: radius.md,
    opacity: 0.75,
  },
});
