import type { Home } from "@windowsill/shared/home";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../ui/Text";
import { lightColors, radius, space } from "../../ui/theme";
import { HomeScreenWidget } from "./HomeScreenWidget";
import { LockScreenWidgets } from "./LockScreenWidgets";
import type { Phone } from "./setupSteps";
import { usePreviewFace } from "./usePreviewFace";

type Props = { home: Home; phone: Phone };

export function WidgetPreview({ home, phone }: Props): ReactElement {
  const face = usePreviewFace(home);
  const { name } = home.partner;
  const shown = face.doodleUri ? `${name}’s latest doodle` : `a heart. ${face.caption}`;
  return (
    <View style={styles.preview}>
      <Text variant="eyebrow" tone="softInk" heading={2}>
        {phone === "ios" ? "Lock screen preview" : "Home screen preview"}
      </Text>
      <View accessible role="img" aria-label={`Widget preview: ${shown}`} style={styles.wallpaper}>
        {phone === "ios" ? <LockScreenWidgets {...face} /> : <HomeScreenWidget {...face} />}
      </View>
      <Text variant="caption" tone="softInk">
        {home.doodle
          ? "Anyone who sees your screen can see the doodle too."
          : `A heart and your plant’s stage keep the place for doodles from ${name}.`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.sm },
  wallpaper: {
    alignItems: "center",
    paddingVertical: space.xl,
    borderRadius: radius.xl,
    backgroundColor: lightColors.dusk,
  },
});
