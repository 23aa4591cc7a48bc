import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { radius, space } from "./theme";

type Props = {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron. In a row that can be pressed, it must not be a control itself. */
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  destructive,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      {icon ? <Icon icon={icon} tone={destructive ? "wax" : "softInk"} /> : leading}
      <View style={styles.words}>
        <Text variant="strong" tone={destructive ? "wax" : "ink"}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="softInk">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} size={18} tone="softInk" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
  },
  words: { flex: 1 },
});
