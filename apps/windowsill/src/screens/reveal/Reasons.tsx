import type { Reveal } from "@windowsill/shared/rituals";
import type { ReactElement } from "react";
import { Bubble } from "../../ui/Bubble";
import { partnerOf } from "./story";

export function Reasons({ reveal }: { reveal: Reveal }): ReactElement {
  const { mine, theirs } = reveal;
  return (
    <>
      {mine.because ? <Bubble tone="wax" name="You, because…" text={mine.because} /> : null}
      {theirs?.because ? (
        <Bubble tone="dusk" name={`${partnerOf(reveal)}, because…`} text={theirs.because} />
      ) : null}
    </>
  );
}
