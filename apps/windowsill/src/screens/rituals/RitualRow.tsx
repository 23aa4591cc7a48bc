import type { RitualSummary } from "@windowsill/shared/rituals";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useUnsent } from "../../hooks/useUnsent";
import type { World } from "../../hooks/useWorld";
import { formatDay } from "../../lib/when";
import { Card } from "../../ui/Card";
import { ListRow } from "../../ui/ListRow";
import { RitualMark } from "./RitualMark";
import { routeTo, standingInBrief, standingOf } from "./standing";

type Props = { ritual: RitualSummary; world: World };

export function RitualRow({ ritual, world }: Props): ReactElement {
  const standing = standingOf(ritual, useUnsent());
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<RitualMark standing={standing} size={38} />}
        title={ritual.title}
        detail={`${formatDay(ritual.day, "short")} · ${standingInBrief(standing, world)}`}
        onPress={() => router.navigate(routeTo(ritual, world.coupleId))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
