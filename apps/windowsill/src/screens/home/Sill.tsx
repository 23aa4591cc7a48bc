import type { Home } from "@windowsill/shared/home";
import { stageStart } from "@windowsill/shared/plant";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { hourIn } from "../../lib/when";
import { WINDOW_SHAPE, WindowScene } from "../../ui/drawings/WindowScene";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { BloomCard } from "./BloomCard";
import { coupleDay } from "./coupleDay";
import { Growth } from "./Growth";
import { partnerTime } from "./partnerTime";
import { useNotice } from "./useNotice";
import { usePlantTap } from "./usePlantTap";

export function Sill({ home, now }: { home: Home; now: Date }): ReactElement {
  const { tap, everTapped } = usePlantTap(coupleDay(home, now));
  const bloom = useNotice(home, "bloom");
  const theirTime = partnerTime(home.partner, now);
  const firstSeed = home.plant.generation === 1 && home.plant.stage === "seed";
  return (
    <>
      <View style={[styles.room, bloom && styles.inBloom]}>
        <View style={styles.window}>
          <WindowScene
            hour={hourIn(home.partner.timezone, now)}
            growth={bloom ? stageStart.bloom : home.plant.growth}
            generation={bloom ? Number(bloom.detail) : home.plant.generation}
            onPress={tap}
          />
        </View>
      </View>
      <View style={styles.sill}>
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
    </>
  );
}

const styles = StyleSheet.create({
  // The window gives way on a busy day or a short phone, so that the rest stays in view.
  room: { flexGrow: 1, alignItems: "center", minHeight: 130, maxHeight: 230 },
  inBloom: { minHeight: 200 },
  window: {
    position: "absolute",
    justifyContent: "flex-end",
    height: "100%",
    maxWidth: "100%",
    aspectRatio: WINDOW_SHAPE,
  },
  sill: { gap: space.xs, marginTop: -6 },
});
