import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { radius, useTheme } from "./theme";

type Props = { style?: StyleProp<ViewStyle> };

export function Badge({ style }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label="New"
      style={[styles.dot, { backgroundColor: colors.wax, borderColor: colors.card }, style]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 13, height: 13, borderWidth: 2, borderRadius: radius.pill },
});
