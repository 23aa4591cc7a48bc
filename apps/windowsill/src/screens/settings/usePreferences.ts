import { accountApi } from "@windowsill/shared/account";
import { useState } from "react";
import { messageOf } from "../../api/failure";
import { useAccount } from "../../hooks/useAccount";
import { useMe } from "../../hooks/useRead";
import { createTurns } from "../../lib/inTurn";
import { absorbWrite } from "../../sync/catchUp";
import { applyChoice, type Choice, changesFor, type Preferences } from "./preferences";

interface Chooser extends Preferences {
  choose(choice: Choice): void;
  failureOf(setting: Choice["setting"]): string | undefined;
}

/** Shows each choice at once and saves them in turn. One that fails takes back only itself. */
export function usePreferences(): Chooser {
  const { client, queries } = useAccount();
  const me = useMe();
  const [inTurn] = useState(createTurns);
  const [unsaved, setUnsaved] = useState<Choice[]>([]);
  const [failure, setFailure] = useState<{ choice: Choice; error: unknown }>();

  async function save(choice: Choice): Promise<void> {
    // The topics are sent as a whole list, which must not undo a change made on another device.
    const body = changesFor(await client.call(accountApi.me), choice);
    const saved = await client.call(accountApi.update, { body });
    await absorbWrite(queries, accountApi.update, undefined, saved);
  }

  return {
    ...unsaved.reduce(applyChoice, me as Preferences),
    choose(choice) {
      setFailure(undefined);
      setUnsaved((choices) => [...choices, choice]);
      inTurn(() => save(choice))
        .catch((error: unknown) => setFailure({ choice, error }))
        .finally(() => setUnsaved((choices) => choices.filter((other) => other !== choice)));
    },
    failureOf: (setting) =>
      failure?.choice.setting === setting ? `Not saved. ${messageOf(failure.error)}` : undefined,
  };
}
