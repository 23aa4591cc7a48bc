import type { ReactElement } from "react";
import { Image, StyleSheet, Text, View } from "react-native";
import { useNow } from "../../hooks/useNow";
import { formatDay, formatTime, localDayOf } from "../../lib/when";
import { Heart } from "../../ui/drawings/Heart";
import { radius, space } from "../../ui/theme";
import type { PreviewFace } from "./usePreviewFace";

// iOS draws the lock screen in one colour and its own typeface, at one size.
const WHITE = "#FFFFFF";
const fixed = { allowFontScaling: false };

type PictureProps = { uri: string | undefined; size: number; heartSize: number };

function Picture({ uri, size, heartSize }: PictureProps): ReactElement {
  if (!uri) return <Heart size={heartSize} color={WHITE} />;
  return <Image source={{ uri }} tintColor={WHITE} style={{ width: size, height: size }} />;
}

export function LockScreenWidgets({ caption, doodleUri }: PreviewFace): ReactElement {
  const now = useNow();
  return (
    <View style={styles.screen}>
      <Text {...fixed} style={styles.words}>
        {formatDay(localDayOf(now))}
      </Text>
      <Text {...fixed} style={styles.clock}>
        {formatTime(now).replace(/\s*[ap]m$/, "")}
      </Text>
      <View style={styles.widgets}>
        <View style={styles.wide}>
          <Picture uri={doodleUri} size={68} heartSize={44} />
          <Text {...fixed} numberOfLines={2} style={styles.words}>
            {caption}
          </Text>
        </View>
        <View style={styles.round}>
          <Picture uri={doodleUri} size={54} heartSize={28} />
          {!doodleUri && (
            <Text {...fixed} style={styles.stage}>
              {caption}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: "center" },
  words: { flexShrink: 1, color: WHITE, fontSize: 16, fontWeight: "600" },
  clock: { color: WHITE, fontSize: 76, lineHeight: 84, fontWeight: "600" },
  widgets: { flexDirection: "row", gap: space.md, marginTop: space.xs },
  wide: { width: 160, height: 68, flexDirection: "row", alignItems: "center", gap: space.sm },
  round: {
    width: 68,
    height: 68,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: "rgba(255, 255, 255, 0.14)",
  },
  stage: { color: WHITE, fontSize: 10 },
});
