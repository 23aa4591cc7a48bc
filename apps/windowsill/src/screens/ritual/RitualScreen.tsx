import { ritualsApi } from "@windowsill/shared/rituals";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useRead } from "../../hooks/useRead";
import { useUnsent } from "../../hooks/useUnsent";
import { useWorld } from "../../hooks/useWorld";
import { Loaded } from "../../shell/Loaded";
import { Screen } from "../../ui/Screen";
import { TopBar } from "../../ui/TopBar";
import { routeTo } from "../rituals/standing";
import { ClosedRitual } from "./ClosedRitual";
import { PicksForm } from "./PicksForm";
import { QuestionForm } from "./QuestionForm";
import { RatherForm } from "./RatherForm";
import { SealedAnswer } from "./SealedAnswer";
import { useSealingMoment } from "./useSealingMoment";

const forms = { picks: PicksForm, wyr: RatherForm, question: QuestionForm };

export function RitualScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { coupleId, readOnly } = useWorld();
  const query = useRead(ritualsApi.read, { id });
  const ritual = query.data;
  const unsent = useUnsent("answer").find((entry) => entry.id === id);
  const revealed = ritual?.state === "revealed";
  const reveal = useRead(ritualsApi.reveal, { id }, { enabled: revealed });
  useSealingMoment(ritual);

  if (!ritual) {
    return (
      <Screen title="Ritual" header={<TopBar title="Ritual" />}>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }
  // The envelope stays until the reveal has arrived, so that no spinner comes between them.
  if (revealed && (readOnly || !reveal.isPending)) {
    return <Redirect href={routeTo(ritual, coupleId)} />;
  }
  if (readOnly) return <ClosedRitual ritual={ritual} />;
  if (ritual.mine) return <SealedAnswer ritual={ritual} answer={ritual.mine} />;
  if (unsent) return <SealedAnswer ritual={ritual} answer={unsent.body} unsent={unsent} />;

  const Form = forms[ritual.type];
  return <Form key={id} ritual={ritual} />;
}
