import { router } from "expo-router";
import type { ReactElement } from "react";
import { useHome } from "../../hooks/useRead";
import { useUnsent } from "../../hooks/useUnsent";
import { Envelope } from "../../ui/drawings/Envelope";
import { EmptyState } from "../../ui/EmptyState";
import { useShortScreen } from "../../ui/useShortScreen";

/** The empty keepsake. It never invites someone to play a ritual that they have played. */
export function FirstMemory(): ReactElement {
  const short = useShortScreen();
  const home = useHome().data;
  const queued = useUnsent("answer").some(({ id }) => id === home?.ritual.id);
  const played = home && (queued || home.ritual.status === "waiting");
  const play = {
    label: "Play today’s ritual",
    onPress: () => router.push(home ? `/ritual/${home.ritual.id}` : "/"),
  };
  return (
    <EmptyState
      drawing={<Envelope width={short ? 110 : 190} />}
      title="Your keepsake starts here"
      message={
        played
          ? `Today’s ritual becomes your first memory whenever ${home.partner.name} plays.`
          : "Play today’s ritual together, and it becomes your first memory. Photos, notes and blooms are kept here too."
      }
      action={played ? undefined : play}
    />
  );
}
