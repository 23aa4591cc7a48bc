import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type Action, Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { radius, space, useTheme } from "./theme";
import { useAnnouncement } from "./useAnnouncement";

const kinds = {
  info: { tone: "dusk", icon: Info, role: "status" },
  success: { tone: "leaf", icon: Check, role: "status" },
  error: { tone: "wax", icon: CircleAlert, role: "alert" },
} as const;

type Props = { message: string; kind?: keyof typeof kinds; icon?: LucideIcon; action?: Action };

export function Notice({ message, kind = "info", icon, action }: Props): ReactElement {
  const { colors } = useTheme();
  const look = kinds[kind];
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${look.tone}Tint`] }]}>
      <View role={look.role} aria-live="polite" style={styles.message}>
        <Icon icon={icon ?? look.icon} size={20} tone={look.tone} />
        <Text variant="caption" fill>
          {message}
        </Text>
      </View>
      {action && <Button variant="quiet" compact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.md,
  },
  message: {
    flexDirection: "row",
    flexGrow: 1,
    flexBasis: 180,
    gap: 10,
    paddingVertical: space.md,
  },
});
