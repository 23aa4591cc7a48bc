import { alertFrom, isMuted } from "@windowsill/shared/alerts";
import Heart from "lucide-react-native/icons/heart";
import { type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";
import { useWorldEvents } from "../../hooks/useConnection";
import { useHome, useMe } from "../../hooks/useRead";
import { haptics } from "../../ui/haptics";
import { Toast } from "../../ui/Toast";

/** Tells of a nudge that comes while the app is open. Any other waits on Home. */
export function NudgeToast(): ReactNode {
  const home = useHome().data;
  const muted = isMuted("nudge", useMe().mutedTopics);
  const [arrived, setArrived] = useState<string>();
  // The event has only the id. The emoji comes with Home's notice.
  const notice = home?.notices.find(({ id }) => id === arrived);
  const shownId = notice?.id;

  useWorldEvents((event) => {
    if (event.type !== "nudge_sent" || muted || AppState.currentState === "background") return;
    setArrived(event.nudgeId);
  });

  useEffect(() => {
    if (shownId) haptics.buzz();
  }, [shownId]);

  if (!home || !notice) return null;
  const { body } = alertFrom(home.partner.name, "nudge", notice.id, notice.detail);
  return (
    <Toast
      key={notice.id}
      tone="dusk"
      icon={Heart}
      message={body}
      onGone={() => setArrived(undefined)}
    />
  );
}
