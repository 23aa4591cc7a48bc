import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { useImage } from "../../hooks/useImage";
import { useWorld } from "../../hooks/useWorld";
import { radius, space, useTheme } from "../../ui/theme";
import { useShortScreen } from "../../ui/useShortScreen";
import { DoodleTile } from "../doodles/DoodleTile";
import { SentGift } from "../gifts/SentGift";
import { useSentGift } from "../gifts/useSentGift";

type Props = { sendKey: string; onDrawAnother: () => void };

export function SentDoodle({ sendKey, onDrawAnother }: Props): ReactElement {
  const { shadow } = useTheme();
  const size = useShortScreen() ? 150 : 230;
  const { partnerName } = useWorld();
  const { entry, reply } = useSentGift("doodle", sendKey);
  // The outbox's copy stays on screen until the server's has come.
  const [queued] = useState(entry?.image);
  const source = useImage(reply?.imageUrl).uri ? reply?.imageUrl : queued;

  return (
    <SentGift
      pageTitle="Draw"
      entry={entry}
      confirmation={
        reply && {
          title: `Saved for ${partnerName}`,
          message: "It will be on their widget, and waiting for them in the app.",
        }
      }
      another={{ label: "Draw another", onPress: onDrawAnother }}
    >
      <DoodleTile
        source={source}
        label="Your doodle"
        size={size}
        style={[styles.tile, { boxShadow: shadow }]}
      />
    </SentGift>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: "center",
    marginBottom: space.md,
    borderRadius: radius.lg,
    transform: [{ rotate: "-3deg" }],
  },
});
