import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { LucideIcon } from "lucide-react-native";
import BookHeart from "lucide-react-native/icons/book-heart";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Settings from "lucide-react-native/icons/settings";
import Sprout from "lucide-react-native/icons/sprout";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "./Badge";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { layout, radius, space, useTheme } from "./theme";

const tabsByRoute: Record<string, { label: string; icon: LucideIcon }> = {
  index: { label: "Home", icon: Sprout },
  keepsake: { label: "Keepsake", icon: BookHeart },
  dates: { label: "Dates", icon: CalendarHeart },
  settings: { label: "Settings", icon: Settings },
};

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();

  function open({ key, name }: { key: string; name: string }): void {
    const event = navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.line, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const tab = tabsByRoute[route.name];
          if (!tab) return null;
          const selected = index === state.index;
          const tone = selected ? "wax" : "softInk";
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={selected}
              onPress={() => open(route)}
              style={styles.tab}
            >
              <View
                style={[styles.icon, { backgroundColor: selected ? colors.waxTint : colors.card }]}
              >
                <Icon icon={tab.icon} tone={tone} />
              </View>
              <Text variant="small" tone={tone} maxFontSizeMultiplier={1.4}>
                {tab.label}
              </Text>
              {descriptors[route.key]?.options.tabBarBadge ? <Badge style={styles.badge} /> : null}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "center", borderTopWidth: 1 },
  tabs: { flexDirection: "row", width: "100%", maxWidth: layout.column, padding: space.xs },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  icon: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.md },
  badge: { position: "absolute", top: space.xs, left: "50%", marginLeft: 6 },
});
