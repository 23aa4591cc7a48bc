import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { FittedTitle } from "./FittedTitle";

export type Words = { title: string; message: string };

/** What stands under a gift's picture. A screen reader hears it change. */
export function Caption({ title, message, heading }: Words & { heading?: 1 | 2 }): ReactElement {
  return (
    <View aria-live="polite" style={styles.words}>
      <FittedTitle heading={heading}>{title}</FittedTitle>
      <Text tone="softInk" centred>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.sm, width: "100%", maxWidth: 280, alignSelf: "center" },
});
