import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";

export type Consequence = [icon: LucideIcon, words: string];

export function Consequences({ of }: { of: Consequence[] }): ReactElement {
  return (
    <Card role="list">
      {of.map(([icon, words]) => (
        <View key={words} role="listitem" style={styles.item}>
          <Icon icon={icon} tone="softInk" />
          <Text fill>{words}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ item: { flexDirection: "row", gap: space.md } });
