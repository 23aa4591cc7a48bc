import type { Reveal } from "@windowsill/shared/rituals";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Appear } from "../../ui/Appear";
import { haptics } from "../../ui/haptics";
import { space } from "../../ui/theme";
import { PromptText } from "../ritual/PromptText";
import { PickTurn } from "./PickTurn";
import { QuestionTurn } from "./QuestionTurn";
import { RatherTurn } from "./RatherTurn";
import type { Pair } from "./story";
import { useTimeline } from "./useTimeline";

const scenes = { picks: PickTurn, wyr: RatherTurn, question: QuestionTurn };

/** A breath to read the prompt, then both answers at the same instant, then what they add up to. */
export function Turn({ reveal, pair }: { reveal: Reveal; pair: Pair }): ReactElement {
  const [faceUp, setFaceUp] = useState(false);
  const turning = useTimeline({
    delay: reveal.type === "picks" ? 600 : 1000,
    duration: 520,
    onEnd() {
      setFaceUp(true);
      if (pair.matched) haptics.match();
    },
  });
  const settling = useTimeline({ playing: faceUp, duration: 1000 });
  const Scene = scenes[reveal.type];

  return (
    <Appear style={styles.turn}>
      <PromptText>{pair.prompt.text}</PromptText>
      <Scene reveal={reveal} pair={pair} turning={turning} settling={settling} />
    </Appear>
  );
}

const styles = StyleSheet.create({
  turn: { gap: space.xl },
});
