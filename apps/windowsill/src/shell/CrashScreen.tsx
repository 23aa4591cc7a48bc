import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import Sprout from "lucide-react-native/icons/sprout";
import { type ReactElement, useEffect } from "react";
import { useServices } from "../hooks/useServices";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { crashes } = useServices();

  useEffect(() => {
    hideSplash();
    crashes?.report(error);
  }, [crashes, error]);

  return (
    <Screen title="Something went wrong">
      <EmptyState
        icon={Sprout}
        title="Something went wrong"
        message="That was our doing. Your drafts and anything waiting to send are safe."
        action={{ label: "Carry on", onPress: retry }}
      />
    </Screen>
  );
}
