import type { Home } from "@windowsill/shared/home";
import type { RitualSummary } from "@windowsill/shared/rituals";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useWorld } from "../../hooks/useWorld";
import { Button } from "../../ui/Button";
import { RitualRow } from "../rituals/RitualRow";
import { useKeptAtHand } from "./useKeptAtHand";

function Offer({ ritual }: { ritual: RitualSummary }): ReactElement {
  useKeptAtHand(ritual);
  return <RitualRow ritual={ritual} world={useWorld()} />;
}

export function EarlierRitual({ earlier }: Pick<Home, "earlier">): ReactElement {
  return (
    <View>
      {earlier && <Offer ritual={earlier} />}
      <Button
        variant="quiet"
        compact
        label="All your days"
        onPress={() => router.navigate("/rituals")}
      />
    </View>
  );
}
