import type { ReactElement } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { during } from "../../ui/motion";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { RatherOption } from "./RatherOption";
import { Reasons } from "./Reasons";
import type { SceneProps } from "./sceneProps";
import { headlineOf } from "./story";
import { Verdict } from "./Verdict";

/** Both options stand open, and each partner's name lands on the one that they chose. */
export function RatherTurn(scene: SceneProps): ReactElement {
  const { reveal, pair, settling } = scene;
  return (
    <View style={styles.scene}>
      <View style={styles.options}>
        <RatherOption {...scene} value="A" />
        <Text variant="caption" tone="softInk" centred>
          or
        </Text>
        <RatherOption {...scene} value="B" />
      </View>
      <Verdict matched={pair.matched} settling={settling}>
        {headlineOf(reveal)}
      </Verdict>
      <Animated.View style={[styles.options, { opacity: during(settling, [0.5, 0.9], [0, 1]) }]}>
        <Reasons reveal={reveal} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { gap: space.lg, paddingTop: space.sm },
  options: { gap: space.sm },
});
