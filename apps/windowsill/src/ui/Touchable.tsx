import type { KeyboardEvent, ReactElement, ReactNode } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { layout, useTheme } from "./theme";

type Props = Omit<PressableProps, "onPress" | "style" | "children"> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** react-native-web presses only buttons with Space; tabs, radios and checkboxes need it too. */
function pressOnSpace(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== " ") return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}

export function Touchable({ role = "button", onPress, style, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  const needsSpace = Platform.OS === "web" && role !== "button" && !props.disabled;
  return (
    <Pressable
      {...props}
      {...(needsSpace && pressOnSpace(onPress))}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        { outlineColor: colors.ink },
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.target, minWidth: layout.target, outlineOffset: 2 },
  pressed: { opacity: 0.68 },
});
