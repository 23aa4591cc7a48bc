import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gauge } from "./Gauge";
import { radius, useTheme } from "./theme";

type Props = { current: number; total: number; label?: string };

export function Steps({ current, total, label = "Progress" }: Props): ReactElement {
  const { colors } = useTheme();
  const steps = Array.from({ length: total }, (_, index) => index + 1);
  return (
    <Gauge label={label} value={current} max={total} style={styles.row}>
      {steps.map((step) => (
        <View
          key={step}
          style={[styles.step, { backgroundColor: step <= current ? colors.wax : colors.line }]}
        />
      ))}
    </Gauge>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  step: { flex: 1, height: 5, borderRadius: radius.pill },
});
