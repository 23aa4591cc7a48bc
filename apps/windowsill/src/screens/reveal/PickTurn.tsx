import type { ReactElement } from "react";
import { Animated, StyleSheet, useWindowDimensions, View } from "react-native";
import { during } from "../../ui/motion";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { useReducedMotion } from "../../ui/useReducedMotion";
import { Flurry } from "./Flurry";
import type { SceneProps } from "./sceneProps";
import { partnerOf } from "./story";
import { TurningCard } from "./TurningCard";
import { Verdict } from "./Verdict";

// Below this, a long word no longer fits on half the screen.
const SIDE_BY_SIDE_FROM = 375;

export function PickTurn({ reveal, pair, turning, settling }: SceneProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const sideBySide = width / fontScale >= SIDE_BY_SIDE_FROM;
  const straightens = !useReducedMotion() && pair.matched;
  const meeting = during<number>(settling, [0, 0.12, 0.3], [0, 0.7, 1]);
  const cards = [
    { tone: "wax", name: "You", words: pair.mine, tilt: "-2.5deg" },
    { tone: "dusk", name: partnerOf(reveal), words: pair.theirs, tilt: "2.5deg" },
  ] as const;

  return (
    <>
      <View style={[styles.cards, sideBySide && styles.row]}>
        {cards.map(({ words, tilt, ...card }) => {
          const rotate = straightens ? during(meeting, [0, 1], [tilt, "0deg"]) : tilt;
          return (
            <Animated.View
              key={card.tone}
              style={[sideBySide && styles.half, { transform: [{ rotate }] }]}
            >
              <TurningCard
                {...card}
                turning={turning}
                shared={pair.matched ? meeting : undefined}
                style={sideBySide && styles.upright}
              >
                <View style={styles.words}>
                  <Text variant="heading">{words}</Text>
                </View>
              </TurningCard>
            </Animated.View>
          );
        })}
        {pair.matched && <Flurry progress={settling} />}
      </View>
      <Verdict matched={pair.matched} settling={settling}>
        {pair.matched ? "A match" : "One to discover"}
      </Verdict>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.lg },
  row: { flexDirection: "row", gap: space.md, marginHorizontal: -space.xs, marginTop: space.sm },
  half: { flex: 1 },
  upright: { minHeight: 224, paddingHorizontal: space.md },
  words: { flexGrow: 1, justifyContent: "center", paddingBottom: space.lg },
});
