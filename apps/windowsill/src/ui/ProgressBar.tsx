import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, useTheme } from "./theme";

type Props = { label: string; value: number; max: number };

export function ProgressBar({ label, value, max }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={`${value} of ${max}`}
      style={[styles.bar, { backgroundColor: colors.line }]}
    >
      <View
        style={[styles.bar, { width: `${(100 * value) / max}%`, backgroundColor: colors.leaf }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.pill, overflow: "hidden" },
});
