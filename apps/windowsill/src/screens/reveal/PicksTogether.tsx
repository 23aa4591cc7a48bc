import type { Reveal } from "@windowsill/shared/rituals";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { Text } from "../../ui/Text";
import { space, useTheme } from "../../ui/theme";
import { pairsOf, partnerOf } from "./story";

export function PicksTogether({ reveal }: { reveal: Reveal }): ReactElement {
  const { colors } = useTheme();
  const divider = { borderTopWidth: 1, borderColor: colors.line };
  return (
    <Card role="list" style={styles.card}>
      {pairsOf(reveal).map(({ prompt, mine, theirs, matched }, place) => (
        <View key={prompt.id} role="listitem" style={[styles.pick, place > 0 && divider]}>
          <Text variant="caption" tone="softInk">
            {prompt.text}
          </Text>
          {matched ? (
            <Chip tone="leaf" icon={Check} label={`Both · ${mine}`} />
          ) : (
            <View style={styles.answers}>
              <Chip tone="wax" label={`You · ${mine}`} />
              {theirs !== null && <Chip tone="dusk" label={`${partnerOf(reveal)} · ${theirs}`} />}
            </View>
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  pick: { gap: space.xs, paddingTop: space.sm, paddingBottom: 10 },
  answers: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
