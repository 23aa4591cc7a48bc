import { wordsFor } from "@windowsill/shared/rituals";
import type { ReactElement } from "react";
import { Animated, StyleSheet } from "react-native";
import { Card } from "../../ui/Card";
import { during } from "../../ui/motion";
import { Text } from "../../ui/Text";
import { radius, space, type Tone, useTheme } from "../../ui/theme";
import { useReducedMotion } from "../../ui/useReducedMotion";
import { Flurry } from "./Flurry";
import type { SceneProps } from "./sceneProps";
import { partnerOf } from "./story";

type Props = SceneProps & { value: string };

function chooserOf({ reveal, pair, value }: Props): { tone: Tone; name: string } | null {
  if (reveal.mine.values.includes(value)) {
    return pair.matched ? { tone: "leaf", name: "Both of you" } : { tone: "wax", name: "You" };
  }
  return reveal.theirs?.values.includes(value) ? { tone: "dusk", name: partnerOf(reveal) } : null;
}

export function RatherOption(props: Props): ReactElement {
  const { pair, value, turning, settling } = props;
  const { colors } = useTheme();
  const drop = useReducedMotion() ? [1, 1, 1] : [1.9, 0.94, 1];
  const chooser = chooserOf(props);
  const opacity = during(turning, [0.3, 0.8], [0, 1]);
  const transform = [{ scale: during(turning, [0.3, 0.85, 1], drop) }, { rotate: "-2deg" }];

  return (
    <Card style={styles.option}>
      {chooser && (
        <Animated.View
          style={[
            styles.chosen,
            { backgroundColor: colors[`${chooser.tone}Tint`], borderColor: colors[chooser.tone] },
            { opacity: during(turning, [0.7, 1], [0, 1]) },
          ]}
        />
      )}
      <Text variant="heading" centred>
        {wordsFor(pair.prompt, value)}
      </Text>
      {chooser && (
        <Animated.View
          style={[styles.tag, { backgroundColor: colors[chooser.tone], opacity, transform }]}
        >
          <Text variant="label" tone="card" numberOfLines={1}>
            {chooser.name}
          </Text>
        </Animated.View>
      )}
      {chooser && pair.matched && <Flurry progress={settling} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  option: { justifyContent: "center", minHeight: 104, paddingVertical: space.xl },
  chosen: { position: "absolute", inset: -1, borderWidth: 2, borderRadius: radius.lg },
  tag: {
    position: "absolute",
    top: -15,
    left: space.lg,
    maxWidth: "40%",
    paddingHorizontal: space.md,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
});
