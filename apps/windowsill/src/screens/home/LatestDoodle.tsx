import type { Home } from "@windowsill/shared/home";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../ui/Badge";
import { Button } from "../../ui/Button";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { radius, space } from "../../ui/theme";
import { DoodleTile } from "../doodles/DoodleTile";
import { whenDrawn } from "./homeWords";
import { useNotice } from "./useNotice";

export function LatestDoodle({ home, now }: { home: Home; now: Date }): ReactNode {
  const { doodle, partner } = home;
  const unseen = useNotice(home, "doodle");
  if (!doodle) return null;

  function drawBack(): void {
    unseen?.dismiss();
    router.navigate("/draw");
  }

  return (
    <View style={styles.row}>
      <Touchable onPress={() => router.navigate("/doodles")} style={styles.doodle}>
        <View>
          <DoodleTile source={doodle.imageUrl} label="Latest doodle" size={60} />
          {unseen && <Badge style={styles.badge} />}
        </View>
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={1}>{`From ${partner.name}`}</Text>
          <Text variant="caption" tone="softInk">
            {whenDrawn(doodle.createdAt, now)}
          </Text>
        </View>
      </Touchable>
      <Button variant="quiet" compact label="Draw back" onPress={drawBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", columnGap: space.xs },
  doodle: {
    flexDirection: "row",
    flexGrow: 1,
    flexBasis: 170,
    alignItems: "center",
    gap: space.md,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
  badge: { position: "absolute", top: -3, right: -3 },
});
