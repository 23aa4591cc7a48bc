import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { type ImageSource, useImage } from "../../hooks/useImage";
import { lightColors, radius } from "../../ui/theme";

type Props = { source: ImageSource; label: string; size?: number; style?: StyleProp<ViewStyle> };

/** Light in the dark theme too, so that a doodle looks as it did when it was drawn. */
export const doodlePaper = {
  backgroundColor: lightColors.card,
  borderColor: lightColors.line,
  borderWidth: 1,
} satisfies ViewStyle;

export function DoodleTile({ source, label, size, style }: Props): ReactElement {
  const { uri, failed } = useImage(source);
  return (
    <View
      accessible
      role="img"
      aria-label={failed ? `${label}, which couldn’t be loaded` : label}
      style={[styles.tile, { width: size ?? "100%" }, style]}
    >
      {uri && <Image source={{ uri }} style={styles.ink} />}
      {failed && <ImageOff color={lightColors.softInk} strokeWidth={1.9} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...doodlePaper,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.md,
  },
  ink: { width: "92%", height: "92%" },
});
