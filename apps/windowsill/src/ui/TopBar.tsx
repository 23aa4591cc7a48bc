import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { IconButton } from "./IconButton";
import { leaveScreen } from "./leaveScreen";
import { SystemBack } from "./SystemBack";
import { Text } from "./Text";
import { layout, space } from "./theme";

const exits = {
  close: { icon: X, label: "Close" },
  back: { icon: ChevronLeft, label: "Back" },
};

type Props = {
  title?: string;
  exit?: keyof typeof exits;
  onExit?: () => void;
  trailing?: ReactNode;
};

export function TopBar({
  title,
  exit = "close",
  onExit = leaveScreen,
  trailing,
}: Props): ReactElement {
  return (
    <View style={styles.bar}>
      {Platform.OS === "android" && <SystemBack onPress={onExit} />}
      <View style={styles.side}>
        <IconButton {...exits[exit]} onPress={onExit} />
      </View>
      {title ? (
        <Text variant="strong" heading={1} centred fill>
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: space.sm,
  },
  side: { minWidth: 64, maxWidth: "40%" },
  trailing: { alignItems: "flex-end", paddingRight: layout.gutter - space.sm },
});
