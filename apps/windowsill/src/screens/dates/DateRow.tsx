import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatDay } from "../../lib/when";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { radius, space, type Tone, useTheme } from "../../ui/theme";

type Props = {
  title: string;
  day: string;
  tone: Tone;
  detail?: string;
  onPress?: () => void;
  children?: ReactNode;
};

export function DateRow({ title, day, tone, detail, onPress, children }: Props): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      <View style={[styles.window, { backgroundColor: colors[`${tone}Tint`] }]}>
        <Text variant="headline" tone={tone}>
          {formatDay(day, "dayOfMonth")}
        </Text>
        <Text variant="eyebrow" tone={tone}>
          {formatDay(day, "shortMonth")}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="heading" userText>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="softInk">
            {detail}
          </Text>
        ) : null}
        {children ? <View style={styles.below}>{children}</View> : null}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} size={18} tone="softInk" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
  },
  window: {
    alignItems: "center",
    alignSelf: "flex-start",
    minWidth: 2 * radius.xl,
    padding: space.sm,
    paddingTop: space.md,
    borderRadius: radius.sm,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  words: { flex: 1 },
  below: { paddingTop: 6 },
});
