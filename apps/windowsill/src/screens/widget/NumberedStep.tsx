import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../ui/Text";
import { radius, space, useTheme } from "../../ui/theme";

type Props = { number: number; text: string };

export function NumberedStep({ number, text }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={styles.row}>
      <View style={[styles.number, { backgroundColor: colors.waxTint }]}>
        <Text variant="label" tone="wax">
          {number}
        </Text>
      </View>
      <Text fill>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
