import type { Ritual } from "@windowsill/shared/rituals";
import type { ReactElement } from "react";
import { useAccount } from "../../hooks/useAccount";
import type { Entry } from "../../sync/sends";
import { Button } from "../../ui/Button";
import { useAnswer } from "./useAnswer";

type Props = { ritual: Ritual; entry: Entry<"answer"> };

export function RefusalActions({ ritual, entry: { key, body } }: Props): ReactElement {
  const { outbox } = useAccount();
  const { change } = useAnswer(ritual);

  function backToDraft(): void {
    change({ values: body.values, because: body.because ?? "" });
    void outbox.discard(key);
  }

  return (
    <>
      <Button label="Try again" onPress={() => outbox.retry(key)} />
      <Button variant="secondary" label="Change my answer" onPress={backToDraft} />
    </>
  );
}
