import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { radius, space, useTheme } from "./theme";

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.line }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && { backgroundColor: colors.card }]}
          >
            <Text
              variant={selected ? "strong" : "body"}
              tone={selected ? "ink" : "softInk"}
              centred
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", padding: INSET, borderRadius: radius.md },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    maxWidth: "100%",
    paddingHorizontal: space.md,
    borderRadius: radius.md - INSET,
  },
});
