import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";

export type Words = { title: string; message: string };

/** What stands under a gift's picture. A screen reader hears it change. */
export function Caption({
  title,
  message,
  heading = 2,
}: Words & { heading?: 1 | 2 }): ReactElement {
  return (
    <View aria-live="polite" style={styles.words}>
      <Text variant="title" heading={heading} centred>
        {title}
      </Text>
      <Text tone="softInk" centred>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.sm, width: "100%", maxWidth: 320, alignSelf: "center" },
});
