import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { IconButton } from "./IconButton";
import { pinnedText } from "./largeText";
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
        <Text variant="strong" heading={1} centred {...pinnedText} style={styles.title}>
          {title}
        </Text>
      ) : null}
      <View style={trailing ? styles.trailing : styles.side}>{trailing}</View>
    </View>
  );
}

const SIDE = 64;

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: space.sm,
  },
  // The sides centre the title, and give it their spare room before it wraps.
  side: { width: SIDE, minWidth: layout.target, flexShrink: 100 },
  title: { flexGrow: 1, flexShrink: 1 },
  trailing: { minWidth: SIDE, alignItems: "flex-end", paddingRight: layout.gutter - space.sm },
});
