import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import type { Entry } from "../../sync/sends";
import { space } from "../../ui/theme";
import { DiscardDialog } from "./DiscardDialog";
import { UnsentCard } from "./UnsentCard";

/** A part of the outbox, for the screen where those things will appear. */
export function UnsentCards({ entries }: { entries: Entry[] }): ReactElement {
  const { outbox } = useAccount();
  const [discarding, setDiscarding] = useState("");
  return (
    <View style={styles.cards}>
      {entries.map((entry) => (
        <UnsentCard key={entry.key} entry={entry} onDiscard={() => setDiscarding(entry.key)} />
      ))}
      <DiscardDialog
        visible={entries.some(({ key }) => key === discarding)}
        onConfirm={() => outbox.discard(discarding)}
        onCancel={() => setDiscarding("")}
      />
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md } });
