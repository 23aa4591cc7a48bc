import type { Ritual } from "@windowsill/shared/rituals";
import type { ReactElement } from "react";
import { Screen } from "../../ui/Screen";
import { TopBar } from "../../ui/TopBar";
import { EnvelopeNote } from "./EnvelopeNote";
import { MyAnswer } from "./MyAnswer";

export function ClosedRitual({ ritual }: { ritual: Ritual }): ReactElement {
  const { title, state, mine } = ritual;
  const sealed = state === "half";
  const outcome = mine ? "your answer stays with you" : "it can no longer be played";
  return (
    <Screen
      title="Ritual"
      header={<TopBar title={title} />}
      footer={mine && <MyAnswer ritual={ritual} answer={mine} />}
      centred
    >
      <EnvelopeNote
        title={sealed ? "This one stayed sealed" : "A quiet day"}
        lines={[`This world has closed, so ${outcome}.`]}
        waxed={sealed}
      />
    </Screen>
  );
}
