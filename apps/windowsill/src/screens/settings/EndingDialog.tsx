import type { LucideIcon } from "lucide-react-native";
import { type ComponentProps, type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../ui/Card";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";

export type Consequence = [icon: LucideIcon, words: string];

type Props = Omit<ComponentProps<typeof ConfirmDialog>, "visible"> & {
  consequences: Consequence[];
};

/** The button appears where the row was, so a double tap would otherwise confirm for good. */
const ARMED_AFTER_MS = 800;

export function EndingDialog({ consequences, ...dialog }: Props): ReactElement {
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), ARMED_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <ConfirmDialog {...dialog} visible destructive disabled={!armed}>
      <Card role="list">
        {consequences.map(([icon, words]) => (
          <View key={words} role="listitem" style={styles.item}>
            <Icon icon={icon} tone="softInk" />
            <Text fill>{words}</Text>
          </View>
        ))}
      </Card>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({ item: { flexDirection: "row", gap: space.md } });
