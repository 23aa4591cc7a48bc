import type { Period } from "@windowsill/shared/keepsake";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { kindIcons } from "./kindIcons";
import { countLabels } from "./periodWords";

type Props = { period: Period; title: string; eyebrow?: string; coupleId: string | undefined };

export function PeriodCard({ period, title, eyebrow, coupleId }: Props): ReactElement {
  const { from, to, counts, highlights } = period;
  return (
    <Card onPress={() => router.push({ pathname: "/memories", params: { from, to, coupleId } })}>
      <View style={styles.row}>
        <View style={styles.name}>
          {eyebrow ? (
            <Text variant="eyebrow" tone="softInk">
              {eyebrow}
            </Text>
          ) : null}
          <Text variant="heading">{title}</Text>
        </View>
        <Icon icon={ChevronRight} size={18} tone="softInk" />
      </View>
      {highlights.length > 0 && (
        <View style={styles.highlights}>
          {highlights.map((highlight) => (
            <View key={highlight.kind} style={styles.row}>
              <Icon icon={kindIcons[highlight.kind]} size={18} tone="wax" />
              <Text userText fill numberOfLines={2}>
                {highlight.title}
              </Text>
            </View>
          ))}
        </View>
      )}
      <View style={styles.counts}>
        {countLabels(counts).map(({ kind, label }) => (
          <Chip key={kind} tone="leaf" label={label} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  name: { flex: 1 },
  highlights: { gap: space.xs },
  counts: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
