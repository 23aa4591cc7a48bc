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
  const { colors, shadow } = useTheme();
  return (
    <View style={styles.state}>
      {drawing}
      {icon && (
        <View style={styles.cards}>
          <View style={[styles.card, styles.behind, { backgroundColor: colors.duskTint }]} />
          <View
            style={[
              styles.card,
              styles.front,
              { backgroundColor: colors.waxTint, boxShadow: shadow },
            ]}
          >
            <Icon icon={icon} size={38} tone="wax" />
          </View>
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
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xl,
    paddingVertical: space.sm,
  },
  cards: { flexDirection: "row-reverse" },
  card: { width: 92, height: 116, borderRadius: radius.md },
  behind: { marginLeft: -52, transform: [{ rotate: "10deg" }] },
  front: { alignItems: "center", justifyContent: "center", transform: [{ rotate: "-7deg" }] },
  action: { paddingHorizontal: space.xxl },
  words: { gap: space.sm, width: "100%", maxWidth: 320 },
});
