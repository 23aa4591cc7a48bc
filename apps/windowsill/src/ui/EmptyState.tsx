import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type Action, Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { radius, space, useTheme } from "./theme";

type Props = {
  title: string;
  message?: string;
  icon?: LucideIcon;
  drawing?: ReactNode;
  action?: Action;
};

export function EmptyState({ title, message, icon, drawing, action }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      {drawing}
      {icon && (
        <View style={styles.window}>
          <View style={[styles.arch, { backgroundColor: colors.waxTint }]}>
            <Icon icon={icon} size={34} tone="wax" />
          </View>
          <View style={[styles.sill, { backgroundColor: colors.line }]} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="headline" heading={2} centred>
          {title}
        </Text>
        {message ? (
          <Text tone="softInk" centred>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const ARCH = 92;

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xl,
    paddingVertical: space.xl,
  },
  window: { alignItems: "center" },
  arch: {
    width: ARCH,
    height: ARCH,
    alignItems: "center",
    justifyContent: "center",
    paddingTop: space.sm,
    borderTopLeftRadius: ARCH / 2,
    borderTopRightRadius: ARCH / 2,
  },
  sill: { width: ARCH + space.xl, height: 6, borderRadius: radius.pill },
  words: { gap: space.sm, width: "100%", maxWidth: 320 },
});
