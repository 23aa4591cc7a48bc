import type { Ritual } from "@windowsill/shared/rituals";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useNow } from "../../hooks/useNow";
import { useHome } from "../../hooks/useRead";
import type { Entry } from "../../sync/sends";
import { Button } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import { TopBar } from "../../ui/TopBar";
import { partnerTime } from "../home/partnerTime";
import type { SentAnswer } from "./answerDraft";
import { EnvelopeNote } from "./EnvelopeNote";
import { MyAnswer } from "./MyAnswer";
import { RefusalActions } from "./RefusalActions";

type Props = { ritual: Ritual; answer: SentAnswer; unsent?: Entry<"answer"> };

const LETTERS_ON_BUTTON = 14;

/** The envelope gets its wax only when the server has the answer. */
export function SealedAnswer({ ritual, answer, unsent }: Props): ReactElement {
  const partner = useHome().data?.partner;
  const now = useNow();
  const revealed = ritual.state === "revealed";
  const words = {
    sending: { title: "Sending…", lines: ["Your answer is on its way."] },
    waiting: {
      title: "Waiting to send",
      lines: ["Your answer is safe on this device. It will go by itself as soon as it can."],
    },
    refused: { title: "This couldn’t be sent", lines: [unsent?.refusal?.message ?? null] },
    sealed: {
      title: "Sealed — waiting for your partner",
      lines: [partner ? partnerTime(partner, now) : null, "It opens whenever they play."],
    },
    revealed: { title: "Ready to open", lines: ["You have both played."] },
  }[unsent?.status ?? (revealed ? "revealed" : "sealed")];

  const whom = partner && partner.name.length <= LETTERS_ON_BUTTON ? partner.name : "them";
  const footer = (
    <>
      {unsent?.refusal ? (
        <RefusalActions ritual={ritual} entry={unsent} />
      ) : (
        <Button label={`Draw ${whom} something`} onPress={() => router.navigate("/draw")} />
      )}
      <MyAnswer ritual={ritual} answer={answer} />
    </>
  );
  return (
    <Screen
      title="Your answer"
      header={<TopBar title={ritual.title} />}
      footer={!revealed && footer}
      centred
    >
      <EnvelopeNote {...words} waxed={!unsent} />
    </Screen>
  );
}
