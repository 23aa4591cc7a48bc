import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { kindIcons } from "./kindIcons";

type Props = { body: string; fromMe: boolean; partnerName: string };

export function NoteMemory({ body, fromMe, partnerName }: Props): ReactElement {
  const [reading, setReading] = useState(false);
  const tone = fromMe ? "wax" : "dusk";
  const author = fromMe ? "you" : partnerName;
  return (
    <>
      <Card tone={tone} onPress={() => setReading(true)} style={styles.card}>
        <View style={styles.from}>
          <Icon icon={kindIcons.note} size={18} tone={tone} />
          <Text variant="eyebrow" tone={tone} fill>
            {`A note from ${author}`}
          </Text>
        </View>
        <Text userText numberOfLines={6}>
          {body}
        </Text>
      </Card>
      {reading && (
        <Sheet visible title="A note" onClose={() => setReading(false)}>
          <Text variant="eyebrow" tone={tone}>{`From ${author}`}</Text>
          <Text userText selectable>
            {body}
          </Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  from: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
