import type { Home } from "@windowsill/shared/home";
import type { RitualSummary } from "@windowsill/shared/rituals";
import { router } from "expo-router";
import Mails from "lucide-react-native/icons/mails";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useWorld } from "../../hooks/useWorld";
import { Button } from "../../ui/Button";
import { space } from "../../ui/theme";
import { RitualRow } from "../rituals/RitualRow";
import { useKeptAtHand } from "./useKeptAtHand";

function Offer({ ritual }: { ritual: RitualSummary }): ReactElement {
  const world = useWorld();
  useKeptAtHand(ritual);
  return (
    <View style={styles.offer}>
      <RitualRow ritual={ritual} world={world} />
    </View>
  );
}

export function EarlierRitual({ earlier }: Pick<Home, "earlier">): ReactElement {
  return (
    <View style={styles.row}>
      {earlier && <Offer ritual={earlier} />}
      <Button
        variant="quiet"
        compact
        icon={earlier ? undefined : Mails}
        label="All days"
        onPress={() => router.navigate("/rituals")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: space.sm },
  offer: { flexGrow: 1, flexBasis: 250 },
});
