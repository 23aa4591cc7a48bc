import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../ui/Text";
import { layout, space } from "../../ui/theme";
import type { SceneProps } from "./sceneProps";
import { partnerOf } from "./story";
import { TurningCard } from "./TurningCard";

const SHORT_ANSWER = 120;

/** Two letters unfold together. The partner's is on top, because it is the one that is news. */
export function QuestionTurn({ reveal, pair, turning }: SceneProps): ReactElement {
  const letters = [
    { tone: "dusk", name: partnerOf(reveal), words: pair.theirs ?? "", place: styles.theirs },
    { tone: "wax", name: "You", words: pair.mine, place: styles.mine },
  ] as const;
  const short = letters.every(({ words }) => words.length <= SHORT_ANSWER);

  return (
    <View style={styles.letters}>
      {letters.map(({ words, place, ...card }) => (
        <View key={card.tone} style={place}>
          <TurningCard {...card} letter turning={turning} style={styles.letter}>
            <Text variant={short ? "heading" : "body"} userText>
              {words}
            </Text>
          </TurningCard>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  letters: { gap: space.lg },
  letter: { minHeight: 132, padding: layout.gutter },
  theirs: { marginRight: space.lg, transform: [{ rotate: "-1deg" }] },
  mine: { marginLeft: space.lg, transform: [{ rotate: "1deg" }] },
});
