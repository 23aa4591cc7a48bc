import { type ReactNode, useEffect } from "react";
import { useAccount } from "../hooks/useAccount";
import { useHome } from "../hooks/useRead";
import { useServices } from "../hooks/useServices";
import { useSessionState } from "../hooks/useSession";
import { clearDevice } from "./clearDevice";
import { LocalNotifications } from "./LocalNotifications";
import { useAskAfterAnswer } from "./useAskAfterAnswer";
import { useChores } from "./useChores";
import { useNotificationPermission } from "./useNotificationPermission";
import { usePush } from "./usePush";
import { useWidget } from "./useWidget";

function WhilePaired(): ReactNode {
  const { notifier } = useServices();
  const { status } = useNotificationPermission();
  const home = useHome().data;
  useWidget();
  useAskAfterAnswer();
  if (!notifier || !home || status !== "granted") return null;
  // The key renews the week of reminders each day, even if nothing else has changed.
  return <LocalNotifications key={home.ritual.day} notifier={notifier} home={home} />;
}

function WhileSignedIn(): ReactNode {
  usePush();
  return useAccount().coupleId !== null && <WhilePaired />;
}

/** Looks after what the app shows outside itself: the widget, notifications and the badge. */
export function DeviceEffects(): ReactNode {
  const services = useServices();
  const quietly = useChores();
  const { status, account } = useSessionState();
  const ended = status === "signedOut" || account?.coupleId === null;

  useEffect(() => {
    if (ended) void quietly(clearDevice(services));
  }, [ended, services, quietly]);

  return account && <WhileSignedIn />;
}
