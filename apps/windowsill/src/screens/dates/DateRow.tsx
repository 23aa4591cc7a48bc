import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatDay } from "../../lib/when";
import { Icon } from "../../ui/Icon";
import { Pictured } from "../../ui/Pictured";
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

function CalendarPage({ day, tone }: Pick<Props, "day" | "tone">): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.page, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={[styles.month, { backgroundColor: colors[tone] }]}>
        <Text variant="eyebrow" tone="card" centred>
          {formatDay(day, "shortMonth")}
        </Text>
      </View>
      <Text variant="headline" tone={tone} centred style={styles.day}>
        {formatDay(day, "dayOfMonth")}
      </Text>
    </View>
  );
}

export function DateRow({ title, day, tone, detail, onPress, children }: Props): ReactElement {
  const chevron = onPress && <Icon icon={ChevronRight} size={18} tone="softInk" />;
  const content = (
    <Pictured picture={<CalendarPage day={day} tone={tone} />} trailing={chevron}>
      <Text variant="heading" userText>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" tone="softInk">
          {detail}
        </Text>
      ) : null}
      {children ? <View style={styles.below}>{children}</View> : null}
    </Pictured>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.lg, borderRadius: radius.lg },
  page: { alignSelf: "flex-start", minWidth: 54, borderRadius: radius.sm, overflow: "hidden" },
  month: { paddingHorizontal: space.sm, paddingVertical: 2 },
  day: { padding: space.xs },
  below: { paddingTop: 6 },
});
