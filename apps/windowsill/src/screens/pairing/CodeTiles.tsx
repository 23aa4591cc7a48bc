import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../ui/Text";
import { radius, space, useTheme } from "../../ui/theme";

export function CodeTiles({ code }: { code: string }): ReactElement {
  const { colors } = useTheme();
  const tiles = [...code].map((character, place) => ({ character, place }));
  return (
    <View
      accessible
      role="img"
      aria-label={`Invite code ${[...code].join(" ")}`}
      style={styles.row}
    >
      {tiles.map(({ character, place }) => (
        <View
          key={place}
          style={[styles.tile, { backgroundColor: colors.card, borderColor: colors.line }]}
        >
          <Text variant="title" maxFontSizeMultiplier={1.3}>
            {character}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: space.sm },
  tile: {
    flex: 1,
    maxWidth: 56,
    alignItems: "center",
    paddingVertical: 14,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
