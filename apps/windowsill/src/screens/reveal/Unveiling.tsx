import type { Reveal } from "@windowsill/shared/rituals";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import { TopBar } from "../../ui/TopBar";
import { StepsBar } from "../ritual/StepsBar";
import { Narrator } from "./Narrator";
import { SealBreaking } from "./SealBreaking";
import { narrate, pairsOf } from "./story";
import { Turn } from "./Turn";

type Props = { reveal: Reveal; atOnce: boolean; onEnd: () => void };

export function Unveiling({ reveal, atOnce, onEnd }: Props): ReactElement {
  const [breaking, setBreaking] = useState(atOnce);
  const [turned, setTurned] = useState(0);
  const pairs = pairsOf(reveal);
  const pair = pairs[turned - 1];

  // One button leads all the way through, so that it keeps the keyboard's focus.
  function onward(): { label: string; onPress: () => void } {
    if (!breaking) return { label: "Break the seal", onPress: () => setBreaking(true) };
    if (turned === pairs.length) {
      return { label: pairs.length > 1 ? "See them together" : "Talk about it", onPress: onEnd };
    }
    return { label: pair ? "Next" : "Opening…", onPress: () => setTurned(turned + 1) };
  }

  const skip = <Button variant="quiet" label="Skip" onPress={onEnd} />;
  const header = (
    <>
      <TopBar title={reveal.title} trailing={skip} />
      {pairs.length > 1 && <StepsBar current={turned} total={pairs.length} />}
    </>
  );
  return (
    <Screen
      title="Reveal"
      header={header}
      footer={<Button {...onward()} />}
      centred
      style={styles.stage}
    >
      {pair ? (
        <Turn key={pair.prompt.id} reveal={reveal} pair={pair} />
      ) : (
        <SealBreaking breaking={breaking} onOpen={() => setTurned(1)} />
      )}
      <Narrator words={pair && narrate(pair, reveal)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: "hidden" },
});
