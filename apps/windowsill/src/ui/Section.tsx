import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "./Card";
import { Text } from "./Text";
import { space, useTheme } from "./theme";

type Props = { title?: string; footnote?: string; children: ReactNode };

export function Section({ title, footnote, children }: Props): ReactElement {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title ? (
        <Text variant="eyebrow" tone="softInk" heading={2}>
          {title}
        </Text>
      ) : null}
      <Card style={styles.rows}>
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.line }]} />}
            {row}
          </View>
        ))}
      </Card>
      {footnote ? (
        <Text variant="caption" tone="softInk">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  rows: { gap: 0, padding: 0 },
  divider: { height: 1, marginHorizontal: space.lg },
});
