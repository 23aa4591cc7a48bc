import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../ui/Text";
import { radius, space, type Tone, useTheme } from "../../ui/theme";

type Props = {
  name: string;
  tone: Tone;
  alone?: boolean;
  /** Lies at an angle, as if put down on a table. */
  loose?: boolean;
  children: ReactNode;
};

/** One person's half of a moment, like an instant print with their name below. */
export function PhotoFrame({ name, tone, alone, loose, children }: Props): ReactElement {
  const { colors, shadow } = useTheme();
  const lying = { boxShadow: shadow, transform: [{ rotate: tone === "wax" ? "-2deg" : "2deg" }] };
  return (
    <View style={[styles.print, { backgroundColor: colors[`${tone}Tint`] }, loose && lying]}>
      <View style={{ aspectRatio: alone ? 4 / 3 : 3 / 4 }}>{children}</View>
      <Text variant="eyebrow" tone={tone} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.pair}>{children}</View>;
}

const MARGIN = radius.md - radius.sm;

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: space.sm },
  print: { flex: 1, padding: MARGIN, borderRadius: radius.md },
  name: { paddingHorizontal: MARGIN, paddingTop: space.sm, paddingBottom: 2 },
});
