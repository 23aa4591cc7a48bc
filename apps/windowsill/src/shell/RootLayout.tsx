import { router } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { DeviceEffects } from "../device/DeviceEffects";
import { useSession, useSessionState } from "../hooks/useSession";
import { useTask } from "../hooks/useTask";
import { SavedDoodleToast } from "../screens/draw/SavedDoodleToast";
import { NudgeToast } from "../screens/nudge/NudgeToast";
import { ErrorState } from "../ui/ErrorState";
import { useAppFonts } from "../ui/fonts";
import { Screen } from "../ui/Screen";
import { useTheme } from "../ui/theme";
import { AccountScope } from "./AccountScope";
import { Routes } from "./Routes";

function StuckScreen({ message }: { message: string }): ReactElement {
  const resume = useTask(useSession().resume);
  return (
    <Screen title="Opening">
      <ErrorState
        title="Windowsill couldn’t open"
        message={message}
        busy={resume.busy}
        onRetry={() => resume.run()}
      />
    </Screen>
  );
}

/** Most routes stay open for old keepsakes, so the guards alone would leave a closed world up. */
function usePairingAfterParting(coupleId: string | null | undefined): void {
  const before = useRef(coupleId);
  useEffect(() => {
    if (before.current && coupleId === null && router.canDismiss()) router.dismissAll();
    before.current = coupleId;
  }, [coupleId]);
}

export function RootLayout(): ReactNode {
  const session = useSessionState();
  const { colors } = useTheme();
  const ready = useAppFonts() && session.status !== "starting";
  usePairingAfterParting(session.account?.coupleId);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.paper);
  }, [colors.paper]);

  if (!ready) return null;
  if (session.status === "stuck") return <StuckScreen message={session.message} />;
  return (
    <AccountScope account={session.account}>
      <StatusBar style="auto" />
      <DeviceEffects />
      <Routes owner={session.account} />
      {session.account?.coupleId && (
        <>
          <SavedDoodleToast />
          <NudgeToast />
        </>
      )}
    </AccountScope>
  );
}
