import type { Home } from "@windowsill/shared/home";
import { notesApi } from "@windowsill/shared/notes";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useAccount } from "../hooks/useAccount";
import { useMe, useRead } from "../hooks/useRead";
import { useUnsent } from "../hooks/useUnsent";
import type { Notifier } from "../ports/notifier";
import { announce, markAnnounced } from "./announce";
import { planNotifications, playedUntil } from "./plan";
import { badgeCount, unseenAlerts } from "./unseen";
import { useChores } from "./useChores";

type Props = { notifier: Notifier; home: Home };

/** Keeps the badge and the scheduled notifications in step with what the app knows. */
export function LocalNotifications({ notifier, home }: Props): null {
  const { clock } = useAccount();
  const quietly = useChores();
  const me = useMe();
  const notes = useRead(notesApi.list).data?.notes;
  const answerQueued = useUnsent("answer").some(({ id }) => id === home.ritual.id);
  const until = playedUntil(home, answerQueued);
  const partnerName = home.partner.name;

  useEffect(() => {
    const alerts = unseenAlerts(home, me.mutedTopics);
    // iOS mounts the whole app for a background task too, with nobody there to see it.
    const hidden = AppState.currentState === "background";
    void quietly(hidden ? announce(notifier, alerts) : markAnnounced(alerts));
    void quietly(notifier.setBadge(badgeCount(home)));
  }, [notifier, home, me.mutedTopics, quietly]);

  useEffect(() => {
    if (!notes) return;
    const outlook = { me, notes, partnerName, playedUntil: until, serverNow: clock.now() };
    void quietly(notifier.schedule(planNotifications(outlook, new Date())));
  }, [notifier, me, notes, partnerName, until, clock, quietly]);

  return null;
}
