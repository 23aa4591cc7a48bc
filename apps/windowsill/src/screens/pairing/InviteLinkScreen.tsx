import { Redirect, router, useLocalSearchParams } from "expo-router";
import Sprout from "lucide-react-native/icons/sprout";
import { type ReactNode, useEffect } from "react";
import { useSessionState } from "../../hooks/useSession";
import { EmptyState } from "../../ui/EmptyState";
import { leaveScreen } from "../../ui/leaveScreen";
import { Screen } from "../../ui/Screen";
import { holdInvite } from "../arrival/heldInvite";

/** An invite link only ever fills the code in. Joining takes a press. */
export function InviteLinkScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const { account } = useSessionState();

  useEffect(() => {
    if (!account) void holdInvite(code).finally(() => router.dismissTo("/sign-in"));
  }, [account, code]);

  if (!account) return null;
  if (!account.coupleId) return <Redirect href={{ pathname: "/pairing/join", params: { code } }} />;
  return (
    <Screen title="Invite">
      <EmptyState
        icon={Sprout}
        title="You already have a world"
        message="Windowsill holds one world at a time, so this invite hasn’t been used."
        action={{ label: "Back to our world", onPress: leaveScreen }}
      />
    </Screen>
  );
}
