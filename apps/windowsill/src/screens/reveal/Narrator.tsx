import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../ui/Text";
import { useAnnouncement } from "../../ui/useAnnouncement";

/** Heard but not seen. It stays mounted, because only a change to a live region is read out. */
export function Narrator({ words }: { words: string | undefined }): ReactElement {
  useAnnouncement(words);
  return (
    <View role="status" aria-live="polite" collapsable={false} style={styles.unseen}>
      <Text>{words}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: "absolute", top: 0, width: 1, height: 1, overflow: "hidden" },
});
