import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { layout, radius, useTheme } from "./theme";

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: "plain" | "outlined" | "primary";
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  disabled,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.button,
        variant === "outlined" && {
          backgroundColor: colors.card,
          borderWidth: 1,
          borderColor: colors.line,
        },
        variant === "primary" && { backgroundColor: colors.wax },
        disabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} tone={variant === "primary" ? "onWax" : "ink"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.target,
    height: layout.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.4 },
});
