import type { Parsed } from "@windowsill/shared/endpoint";
import type { nudgesApi } from "@windowsill/shared/nudges";
import Clock from "lucide-react-native/icons/clock";
import { type ComponentProps, useEffect, useState } from "react";
import { useAccount } from "../../hooks/useAccount";
import { useSend } from "../../hooks/useSend";
import { useTask } from "../../hooks/useTask";
import { useUnsent } from "../../hooks/useUnsent";
import type { Notice } from "../../ui/Notice";

interface Nudge {
  send(body: Parsed<typeof nudgesApi.send, "body">): void;
  busy: boolean;
  /** One at a time waits for a connection, so that a handful don't arrive at once. */
  waiting: boolean;
  sentId: string | undefined;
  outcome: ComponentProps<typeof Notice> | undefined;
}

const WAITING = "Your nudge is waiting for a connection. It will keep for an hour.";

export function useNudge(partnerName: string): Nudge {
  const { outbox } = useAccount();
  const sender = useSend("nudge");
  const retry = useTask(outbox.flush);
  const unsent = useUnsent("nudge");
  const waiting = unsent.some(({ status }) => status === "waiting");
  const [refusal, setRefusal] = useState<string>();

  // A refused nudge holds nothing worth keeping, so it is dropped once its sender is told.
  useEffect(() => {
    const refused = unsent.find((entry) => entry.refusal);
    if (!refused) return;
    setRefusal(refused.refusal?.message);
    void outbox.discard(refused.key);
  }, [unsent, outbox]);

  function outcome(): Nudge["outcome"] {
    const action = { label: "Try again", onPress: retry.run, busy: retry.busy };
    if (waiting) return { icon: Clock, message: WAITING, action };
    if (refusal) return { message: refusal };
    if (sender.reply) return { kind: "success", message: `Sent to ${partnerName}.` };
    return sender.error && !sender.code ? { kind: "error", message: sender.error } : undefined;
  }

  return {
    send(body) {
      setRefusal(undefined);
      void sender.send({ body });
    },
    busy: sender.status === "sending",
    waiting,
    sentId: sender.reply?.id,
    outcome: outcome(),
  };
}
