import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Appear } from "./Appear";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { layout, space, type Tone } from "./theme";
import { useAnnouncement } from "./useAnnouncement";

const SHOWN_MS = 8000;

type Props = { message: string; icon: LucideIcon; tone: Tone; onGone: () => void };

/** Floats over whatever screen is open for a while, and moves nothing under a finger. */
export function Toast({ message, icon, tone, onGone }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const leave = useEffectEvent(onGone);
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(() => leave(), SHOWN_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[styles.stage, { top }]}>
      <Appear style={styles.column}>
        <Card role="alert" aria-live="polite" tone={tone} raised style={styles.toast}>
          <Icon icon={icon} tone={tone} />
          <Text variant="strong" fill>
            {message}
          </Text>
          <IconButton icon={X} label="Hide" onPress={onGone} />
        </Card>
      </Appear>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: "absolute",
    left: 0,
    right: 0,
    alignItems: "center",
    padding: space.sm,
    pointerEvents: "box-none",
  },
  column: { width: "100%", maxWidth: layout.column },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: space.xs,
    paddingRight: space.xs,
  },
});
