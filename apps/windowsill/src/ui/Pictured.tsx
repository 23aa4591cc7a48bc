import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLargeText } from "./largeText";
import { space } from "./theme";

type Props = { picture: ReactNode; trailing?: ReactNode; children: ReactNode };

/** Words beside a picture, or under it once they are too large to fit. */
export function Pictured({ picture, trailing, children }: Props): ReactElement {
  const stacked = useLargeText();
  return (
    <View style={styles.stack}>
      <View style={styles.row}>
        {picture}
        {!stacked && <View style={styles.words}>{children}</View>}
        {trailing}
      </View>
      {stacked && <View>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.md,
  },
  words: { flex: 1 },
});
