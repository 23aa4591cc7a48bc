import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Choice } from "./Choice";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { radius, space } from "./theme";

type Props = {
  label: string;
  selected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function ChoiceChip({ label, selected, onPress, style }: Props): ReactElement {
  return (
    <Choice chosen={selected} onPress={onPress} style={[styles.chip, style]}>
      {selected && <Icon icon={Check} size={16} tone="wax" />}
      <Text variant="label" tone={selected ? "wax" : "ink"} style={styles.label}>
        {label}
      </Text>
    </Choice>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
});
