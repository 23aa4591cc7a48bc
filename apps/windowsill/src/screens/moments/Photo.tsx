import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { type ImageSource, useImage } from "../../hooks/useImage";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { radius, space, useTheme } from "../../ui/theme";

type Props = {
  source: ImageSource;
  label: string;
  /** Shows all of it, instead of filling the frame. */
  whole?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Photo({ source, label, whole, style }: Props): ReactElement {
  const { colors } = useTheme();
  const { uri, failed } = useImage(source);
  return (
    <View style={[styles.frame, !uri && { backgroundColor: colors.line }, style]}>
      {uri && (
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode={whole ? "contain" : "cover"}
          style={StyleSheet.absoluteFill}
        />
      )}
      {failed && (
        <>
          <Icon icon={ImageOff} tone="softInk" />
          <Text variant="small" centred>
            Couldn’t load this photo
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    borderRadius: radius.sm,
    overflow: "hidden",
  },
});
