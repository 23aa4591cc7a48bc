import type { ReactElement } from "react";
import { Image, StyleSheet, Text, View } from "react-native";
import { Heart } from "../../ui/drawings/Heart";
import { lightColors, radius, space } from "../../ui/theme";
import type { PreviewFace } from "./usePreviewFace";

export function HomeScreenWidget({ caption, doodleUri }: PreviewFace): ReactElement {
  return (
    <View style={styles.widget}>
      {doodleUri ? (
        <Image source={{ uri: doodleUri }} style={styles.doodle} />
      ) : (
        <Heart size={56} color={lightColors.wax} />
      )}
      <Text allowFontScaling={false} numberOfLines={1} style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    width: 176,
    height: 176,
    alignItems: "center",
    justifyContent: "center",
    padding: space.sm,
    borderRadius: radius.lg,
    backgroundColor: lightColors.paper,
  },
  doodle: { width: 132, height: 132 },
  caption: { color: lightColors.softInk, fontSize: 13, fontWeight: "600" },
});
