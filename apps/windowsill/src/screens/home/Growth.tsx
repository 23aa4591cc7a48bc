import type { Plant } from "@windowsill/shared/home";
import { stageNames, stageStart } from "@windowsill/shared/plant";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "../../ui/ProgressBar";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";

export function Growth({ plant: { generation, growth, stage } }: { plant: Plant }): ReactElement {
  const progress = `${growth} of ${stageStart.bloom}`;
  return (
    <View style={styles.growth}>
      <View style={styles.words}>
        <Text variant="strong">{stageNames[stage]}</Text>
        <Text variant="caption" tone="softInk">
          {generation > 1 ? `Plant ${generation} · ${progress}` : progress}
        </Text>
      </View>
      <ProgressBar label="Growth" value={growth} max={stageStart.bloom} />
    </View>
  );
}

const styles = StyleSheet.create({
  growth: { gap: 6, paddingBottom: 2 },
  words: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: space.md,
  },
});
