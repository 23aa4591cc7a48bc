import type { ReactElement } from "react";
import { type Animated, StyleSheet, useWindowDimensions, View } from "react-native";
import { Envelope } from "../../ui/drawings/Envelope";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { useAnnouncement } from "../../ui/useAnnouncement";

type Props = {
  title: string;
  lines: (string | null)[];
  waxed?: boolean;
  opening?: Animated.Value;
};

const WIDEST = 290;
const WIDTH_PER_SCREEN_HEIGHT = 0.35;

export function EnvelopeNote({ title, lines, ...envelope }: Props): ReactElement {
  const { height } = useWindowDimensions();
  useAnnouncement(title);
  return (
    <>
      <Envelope {...envelope} width={Math.min(WIDEST, height * WIDTH_PER_SCREEN_HEIGHT)} />
      <View role="status" aria-live="polite" collapsable={false} style={styles.words}>
        <Text variant="title" heading={2} centred>
          {title}
        </Text>
        <Text tone="softInk" centred>
          {lines.filter(Boolean).join("\n")}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  words: { alignSelf: "center", gap: space.sm, width: "100%", maxWidth: 270, minHeight: 124 },
});
