import type { Doodle } from "@windowsill/shared/doodles";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatNearDay } from "../../lib/when";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { layout, radius, space } from "../../ui/theme";
import { DoodleTile } from "./DoodleTile";

type Props = { doodle: Doodle; partnerName: string; now: Date; onDelete: () => void };

export function DoodleCard({ doodle, partnerName, now, onDelete }: Props): ReactElement {
  const { fromMe, imageUrl, createdAt } = doodle;
  return (
    <View style={styles.card}>
      <DoodleTile
        source={imageUrl}
        label={fromMe ? "Your doodle" : `${partnerName}’s doodle`}
        style={styles.tile}
      />
      <View style={styles.below}>
        <View style={styles.words}>
          <Text variant="eyebrow" tone={fromMe ? "wax" : "dusk"} numberOfLines={1}>
            {fromMe ? "You" : partnerName}
          </Text>
          <Text variant="caption" tone="softInk">
            {formatNearDay(createdAt, now)}
          </Text>
        </View>
        {fromMe && <IconButton icon={Trash} label="Delete your doodle" onPress={onDelete} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The limit keeps a last doodle, alone on its row, the size of the others.
  card: { flex: 1, maxWidth: "48.5%", gap: space.xs },
  tile: { borderRadius: radius.lg },
  below: { flexDirection: "row", alignItems: "center", minHeight: layout.target },
  words: { flex: 1, paddingLeft: space.sm },
});
