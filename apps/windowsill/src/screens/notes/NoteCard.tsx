import type { Note } from "@windowsill/shared/notes";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { World } from "../../hooks/useWorld";
import { formatNearDay } from "../../lib/when";
import { Card } from "../../ui/Card";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { addressOf } from "./addressOf";
import { SealedNoteCard } from "./SealedNoteCard";

type Props = { note: Note; world: World; now: Date; onPress: () => void };

export function NoteCard({ note, world, now, onPress }: Props): ReactElement {
  // Partners see each other's screens, so even its author has to ask for a sealed note's words.
  if (note.body === null || note.state === "sealed")
    return <SealedNoteCard {...{ note, world, onPress }} />;

  const { line, tone } = addressOf(note, world.partnerName);
  return (
    <Card tone={tone} onPress={onPress} style={styles.card}>
      <View style={styles.top}>
        <Text variant="eyebrow" tone={tone} numberOfLines={1} fill>
          {line}
        </Text>
        <Text variant="caption" tone="softInk">
          {formatNearDay(note.createdAt, now)}
        </Text>
      </View>
      <Text userText numberOfLines={3}>
        {note.body}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  top: { flexDirection: "row", alignItems: "center", gap: space.md },
});
