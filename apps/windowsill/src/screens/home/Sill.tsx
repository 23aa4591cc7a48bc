import type { Home } from "@windowsill/shared/home";
import { stageStart } from "@windowsill/shared/plant";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hourIn } from "../../lib/when";
import { WindowScene } from "../../ui/drawings/WindowScene";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { BloomCard } from "./BloomCard";
import { coupleDay } from "./coupleDay";
import { Growth } from "./Growth";
import { partnerTime } from "./partnerTime";
import { useNotice } from "./useNotice";
import { usePlantTap } from "./usePlantTap";

// The window gives way on a short phone, so that the ritual stays in view.
const WIDTH_PER_SCREEN_HEIGHT = 0.36;
const NARROWEST = 200;

export function Sill({ home, now }: { home: Home; now: Date }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom;
  const { tap, everTapped } = usePlantTap(coupleDay(home, now));
  const bloom = useNotice(home, "bloom");
  const theirTime = partnerTime(home.partner, now);
  const firstSeed = home.plant.generation === 1 && home.plant.stage === "seed";
  return (
    <View style={styles.sill}>
      <WindowScene
        hour={hourIn(home.partner.timezone, now)}
        growth={bloom ? stageStart.bloom : home.plant.growth}
        generation={bloom ? Number(bloom.detail) : home.plant.generation}
        width={Math.max(NARROWEST, Math.round(height * WIDTH_PER_SCREEN_HEIGHT))}
        onPress={tap}
      />
      {theirTime && (
        <Text variant="caption" tone="dusk" centred>
          {theirTime}
        </Text>
      )}
      {bloom ? (
        <BloomCard generation={Number(bloom.detail)} onDismiss={bloom.dismiss} />
      ) : (
        <Growth plant={home.plant} />
      )}
      {!everTapped && firstSeed && (
        <Text variant="caption" tone="softInk">
          Everything you do grows it, even a tap.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sill: { gap: space.sm },
});
