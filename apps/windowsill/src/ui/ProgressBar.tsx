import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gauge } from "./Gauge";
import { radius, useTheme } from "./theme";

type Props = { label: string; value: number; max: number };

export function ProgressBar({ label, value, max }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Gauge
      label={label}
      value={value}
      max={max}
      style={[styles.bar, { backgroundColor: colors.line }]}
    >
      <View
        style={[styles.bar, { width: `${(100 * value) / max}%`, backgroundColor: colors.leaf }]}
      />
    </Gauge>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.pill, overflow: "hidden" },
});
