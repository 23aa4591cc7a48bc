import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ToggleProps } from "./Toggle";
import { Touchable } from "./Touchable";
import { radius, space, useTheme } from "./theme";

/** react-native-web's own switch is too small a target. */
export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.leaf : colors.edge }]}>
        <View style={[styles.thumb, value && styles.on, { backgroundColor: colors.card }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", marginVertical: -space.sm, borderRadius: radius.md },
  track: { width: 50, padding: 3, borderRadius: radius.pill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill },
  on: { alignSelf: "flex-end" },
});
