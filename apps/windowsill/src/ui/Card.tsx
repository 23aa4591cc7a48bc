import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Touchable } from "./Touchable";
import { radius, space, type Tone, useTheme } from "./theme";

type Props = ViewProps & { tone?: Tone; raised?: boolean; onPress?: () => void };

export function Card({ tone, raised, onPress, style, ...props }: Props): ReactElement {
  const { colors, shadow } = useTheme();
  const tint = tone && colors[`${tone}Tint`];
  const look = [
    styles.card,
    { backgroundColor: tint ?? colors.card, borderColor: tint ?? colors.line },
    raised && { boxShadow: shadow },
    style,
  ];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.lg, borderWidth: 1 },
});
