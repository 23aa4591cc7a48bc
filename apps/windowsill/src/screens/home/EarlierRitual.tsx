import type { Home } from "@windowsill/shared/home";
import type { RitualSummary } from "@windowsill/shared/rituals";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../ui/Button";
import { RitualRow } from "../rituals/RitualRow";
import { useKeptAtHand } from "./useKeptAtHand";

function Offer(props: { ritual: RitualSummary; partnerName: string }): ReactElement {
  useKeptAtHand(props.ritual);
  return <RitualRow {...props} />;
}

export function EarlierRitual({ home: { earlier, partner } }: { home: Home }): ReactElement {
  return (
    <View>
      {earlier && <Offer ritual={earlier} partnerName={partner.name} />}
      <Button
        variant="quiet"
        compact
        label="All your days"
        onPress={() => router.navigate("/rituals")}
      />
    </View>
  );
}
