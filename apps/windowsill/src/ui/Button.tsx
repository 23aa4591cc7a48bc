import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { type Color, layout, radius, space, useTheme } from "./theme";

type Variant = "primary" | "secondary" | "quiet" | "destructive";

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: LucideIcon;
  /** Hugs its label, for use in a row or a bar. */
  compact?: boolean;
  /** Ignores presses but keeps the keyboard's focus, which disabling would drop. */
  busy?: boolean;
  disabled?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
};

export type Action = Pick<Props, "label" | "onPress" | "busy" | "variant">;

const looks: Record<Variant, { text: Color; fill?: Color; border?: Color }> = {
  primary: { text: "onWax", fill: "wax" },
  secondary: { text: "ink", fill: "card", border: "line" },
  quiet: { text: "wax" },
  destructive: { text: "wax", fill: "waxTint", border: "wax" },
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  compact,
  busy,
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  const { text, fill, border } = looks[variant];
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      onPress={() => {
        if (!busy) onPress();
      }}
      style={[
        styles.button,
        compact && styles.compact,
        fill ? { backgroundColor: colors[fill] } : styles.bare,
        border && { borderWidth: 1.5, borderColor: colors[border] },
        props.disabled && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !busy && <Icon icon={icon} size={19} tone={text} />}
      <Text variant="strong" tone={text} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minHeight: layout.control,
    maxWidth: "100%",
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
  },
  compact: { minHeight: layout.target, alignSelf: "center" },
  bare: { minHeight: layout.target, paddingHorizontal: space.sm },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
