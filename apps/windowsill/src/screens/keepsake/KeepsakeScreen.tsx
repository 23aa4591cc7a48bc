import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useWorld } from "../../hooks/useWorld";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { layout, space } from "../../ui/theme";
import { FirstMemory } from "./FirstMemory";
import { KeepsakeViews } from "./KeepsakeViews";

export function KeepsakeScreen(): ReactElement {
  const world = useWorld();
  return (
    <Screen title="Keepsake" scroll={false} style={styles.body}>
      <Text variant="title" heading={1} style={styles.title}>
        Keepsake
      </Text>
      <KeepsakeViews world={world} empty={<FirstMemory />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, padding: 0 },
  title: { paddingHorizontal: layout.gutter, paddingTop: layout.gutter },
});
