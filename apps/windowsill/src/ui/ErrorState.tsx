import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "./EmptyState";
import { useAnnouncement } from "./useAnnouncement";

type Props = { title?: string; message: string; onRetry?: () => void; busy?: boolean };

export function ErrorState({
  title = "That didn’t load",
  message,
  onRetry,
  busy,
}: Props): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" aria-live="polite" style={styles.state}>
      <EmptyState
        icon={CloudOff}
        title={title}
        message={message}
        action={onRetry && { label: "Try again", variant: "secondary", onPress: onRetry, busy }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 1 } });
