import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useAccount } from "../../hooks/useAccount";
import { useTask } from "../../hooks/useTask";
import type { Entry } from "../../sync/sends";
import { Appear } from "../../ui/Appear";
import { type Action, Button } from "../../ui/Button";
import { leaveScreen } from "../../ui/leaveScreen";
import { Screen } from "../../ui/Screen";
import { TopBar } from "../../ui/TopBar";
import { useAnnouncement } from "../../ui/useAnnouncement";
import { Caption, type Words } from "./Caption";

type Props = {
  pageTitle: string;
  entry: Entry | undefined;
  /** Given only once the server has the gift. */
  confirmation: Words | undefined;
  another: Action;
  /** A picture of the gift. */
  children: ReactNode;
};

function progressOf(entry: Entry | undefined): Words {
  if (entry?.refusal) return { title: "This couldn’t be sent", message: entry.refusal.message };
  if (entry?.status !== "waiting")
    return {
      title: "Sending…",
      message: "You can leave this page, and it will carry on by itself.",
    };
  return {
    title: "Waiting to send",
    message: "It’s safe in your outbox, and will go as soon as there’s a connection.",
  };
}

export function SentGift({
  pageTitle,
  entry,
  confirmation,
  another,
  children,
}: Props): ReactElement {
  const retry = useTask(useAccount().outbox.flush);
  const words = confirmation ?? progressOf(entry);
  const next = {
    sending: { label: "Done", onPress: leaveScreen },
    waiting: { label: "Try again", onPress: retry.run, busy: retry.busy },
    refused: { label: "Open the outbox", onPress: () => router.replace("/unsent") },
  }[entry && !confirmation ? entry.status : "sending"];
  useAnnouncement(words.title);

  const footer = (
    <>
      <Button {...next} />
      <Button variant="quiet" {...another} />
    </>
  );
  return (
    <Screen title={pageTitle} header={<TopBar />} footer={footer} centred>
      <Appear>{children}</Appear>
      <Caption {...words} heading={1} />
    </Screen>
  );
}
