import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ComponentProps, ReactElement } from "react";
import { Linking, StyleSheet, View } from "react-native";
import type { NotificationPermission } from "../../device/permission";
import { Notice } from "../../ui/Notice";
import { space } from "../../ui/theme";

type Props = { status: Exclude<NotificationPermission, "granted">; onAsk: () => void };

export function PermissionTip({ status, onAsk }: Props): ReactElement {
  const tips: Record<Props["status"], ComponentProps<typeof Notice>> = {
    unasked: {
      icon: Bell,
      message: "Windowsill needs your permission before it can tell you what’s new.",
      action: { label: "Allow notifications", onPress: onAsk },
    },
    denied: {
      icon: BellOff,
      message:
        "Notifications are off for Windowsill on this phone. A dot on Home still marks what’s new.",
      action: { label: "Open phone settings", onPress: () => Linking.openSettings() },
    },
    unavailable: {
      icon: BellOff,
      message: "These choices are for your phone. Here, a dot on Home marks what’s new.",
    },
  };
  return (
    <View style={styles.tip}>
      <Notice {...tips[status]} />
    </View>
  );
}

const styles = StyleSheet.create({ tip: { padding: space.md } });
