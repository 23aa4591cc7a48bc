import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { codeOf } from "../../api/failure";
import { useWorld } from "../../hooks/useWorld";
import { Loaded } from "../../shell/Loaded";
import { Button } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import { TopBar } from "../../ui/TopBar";
import { EnvelopeNote } from "../ritual/EnvelopeNote";
import { routeTo } from "../rituals/standing";

/** A reveal that is still sealed, is on its way, or can't be reached. */
export function Unavailable({ id, query }: { id: string; query: UseQueryResult }): ReactElement {
  const { coupleId, readOnly } = useWorld();
  // A read forgets its refusal each time it asks again.
  const [sealed, setSealed] = useState(false);
  if (!sealed && codeOf(query.error) === "sealed") setSealed(true);

  const toRitual = (): void => router.replace(routeTo({ id, state: "half" }, coupleId));
  const why = readOnly
    ? "This world closed before it opened."
    : "It opens once you have both played.";
  return (
    <Screen
      title="Reveal"
      header={<TopBar title="Reveal" />}
      footer={sealed && <Button label="Go to the ritual" onPress={toRitual} />}
      centred
    >
      {sealed ? (
        <EnvelopeNote title="Still sealed" lines={[why]} />
      ) : (
        <Loaded query={query}>{() => null}</Loaded>
      )}
    </Screen>
  );
}
