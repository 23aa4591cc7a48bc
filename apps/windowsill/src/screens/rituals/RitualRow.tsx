import type { RitualSummary } from "@windowsill/shared/rituals";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useUnsent } from "../../hooks/useUnsent";
import { formatDay } from "../../lib/when";
import { Card } from "../../ui/Card";
import { ListRow } from "../../ui/ListRow";
import { RitualMark } from "./RitualMark";
import { routeTo, standingInBrief, standingOf, typeNames } from "./standing";

type Props = {
  ritual: RitualSummary;
  /** Null in a closed world, where nothing waits for anyone. */
  partnerName: string | null;
  coupleId?: string;
};

export function RitualRow({ ritual, partnerName, coupleId }: Props): ReactElement {
  const standing = standingOf(ritual, useUnsent());
  const detail = partnerName ? standingInBrief(standing, partnerName) : typeNames[ritual.type];
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<RitualMark standing={standing} size={38} />}
        title={ritual.title}
        detail={`${formatDay(ritual.day, "short")} · ${detail}`}
        onPress={() => router.navigate(routeTo(ritual, coupleId))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
