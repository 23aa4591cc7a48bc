import type { ReactElement } from "react";
import { Switch } from "react-native";
import { space, useTheme } from "./theme";

export type ToggleProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Switch
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      hitSlop={space.md}
      thumbColor="white"
      trackColor={{ false: colors.edge, true: colors.leaf }}
      ios_backgroundColor={colors.edge}
      style={{ alignSelf: "center" }}
    />
  );
}
