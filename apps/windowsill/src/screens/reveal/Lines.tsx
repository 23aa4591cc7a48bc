import type { Reveal } from "@windowsill/shared/rituals";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Appear } from "../../ui/Appear";
import { Bubble } from "../../ui/Bubble";
import { KeptLine } from "./KeptLine";
import { MyLine } from "./MyLine";
import { partnerOf } from "./story";

export function Lines({ reveal, readOnly }: { reveal: Reveal; readOnly: boolean }): ReactElement {
  const { mine, theirs } = reveal;
  const keptLine = mine.line ? <KeptLine ritualId={reveal.id} text={mine.line} /> : null;
  return (
    <>
      <View aria-live="polite" collapsable={false}>
        {theirs?.line ? (
          <Appear key={theirs.line}>
            <Bubble tone="dusk" name={partnerOf(reveal)} text={theirs.line} />
          </Appear>
        ) : null}
      </View>
      {readOnly ? keptLine : <MyLine reveal={reveal} />}
    </>
  );
}
