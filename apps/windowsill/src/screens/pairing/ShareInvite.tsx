import ImageIcon from "lucide-react-native/icons/image";
import { type ReactElement, useRef, useState } from "react";
import { Share, StyleSheet, View } from "react-native";
import { captureView } from "../../adapters/captureView";
import { shareImage } from "../../adapters/shareImage";
import { useTask } from "../../hooks/useTask";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { Notice } from "../../ui/Notice";
import { Sheet } from "../../ui/Sheet";
import { space, useTheme } from "../../ui/theme";
import { Greeting } from "../arrival/Greeting";
import { CodeTiles } from "./CodeTiles";
import { inviteMessage } from "./inviteMessage";

export function ShareInvite({ code }: { code: string }): ReactElement {
  const { colors } = useTheme();
  const card = useRef<View>(null);
  const [previewing, setPreviewing] = useState(false);
  const asText = useTask(() => Share.share({ message: inviteMessage(code) }));
  const asPicture = useTask(async () => {
    await shareImage({ uri: await captureView(card), type: "image/png" });
  });

  return (
    <>
      {asText.error ? <Notice kind="error" message={asText.error} /> : null}
      <View style={styles.ways}>
        <Button label="Share the code" onPress={asText.run} style={styles.main} />
        <IconButton
          icon={ImageIcon}
          variant="outlined"
          label="Send as a picture"
          onPress={() => setPreviewing(true)}
        />
      </View>
      <Sheet
        visible={previewing}
        title="Your invite"
        onClose={() => setPreviewing(false)}
        footer={<Button label="Share the picture" busy={asPicture.busy} onPress={asPicture.run} />}
      >
        <View
          ref={card}
          collapsable={false}
          style={[styles.card, { backgroundColor: colors.paper }]}
        >
          <Greeting
            stage="seed"
            title="Join me on Windowsill"
            message="Choose “Join with code” and enter:"
          />
          <CodeTiles code={code} />
        </View>
        {asPicture.error ? <Notice kind="error" message={asPicture.error} /> : null}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  ways: { flexDirection: "row", alignItems: "center", gap: space.sm },
  main: { flex: 1 },
  card: { gap: space.md, padding: space.xl },
});
