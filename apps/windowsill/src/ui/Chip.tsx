import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { radius, space, type Tone, useTheme } from "./theme";

type Props = { label: string; tone?: Tone; icon?: LucideIcon; style?: StyleProp<ViewStyle> };

export function Chip({ label, tone, icon, style }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.chip, { backgroundColor: tone ? colors[`${tone}Tint`] : colors.line }, style]}
    >
      {icon && <Icon icon={icon} size={15} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: space.md,
    paddingVertical: 5,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
