import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";

type Props = { drawing: ReactNode; title: string; eyebrow?: string; caption?: string };

export function Captioned({ drawing, title, eyebrow, caption }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {drawing}
      <View style={styles.words}>
        {eyebrow ? (
          <Text variant="eyebrow" tone="leaf">
            {eyebrow}
          </Text>
        ) : null}
        <Text variant="heading">{title}</Text>
        {caption ? (
          <Text variant="caption" tone="softInk">
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
});
