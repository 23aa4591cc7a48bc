import { router } from "expo-router";
import Signpost from "lucide-react-native/icons/signpost";
import type { ReactElement } from "react";
import { useSessionState } from "../hooks/useSession";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";

export function NotFoundScreen(): ReactElement {
  const start = useSessionState().account ? "/" : "/sign-in";
  return (
    <Screen title="Not found">
      <EmptyState
        icon={Signpost}
        title="There’s nothing here"
        message="That link may be old, or missing a piece."
        action={{ label: "Back to Windowsill", onPress: () => router.dismissTo(start) }}
      />
    </Screen>
  );
}
