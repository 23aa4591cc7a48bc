import { nudgesApi } from "@windowsill/shared/nudges";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useForm } from "../../hooks/useForm";
import { useWorld } from "../../hooks/useWorld";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { TopBar } from "../../ui/TopBar";
import { layout, space } from "../../ui/theme";
import { useShortScreen } from "../../ui/useShortScreen";
import { Caption } from "../gifts/Caption";
import { EmojiChoice } from "./EmojiChoice";
import { Glow } from "./Glow";
import { useNudge } from "./useNudge";

export function NudgeScreen(): ReactElement {
  const { partnerName } = useWorld();
  const short = useShortScreen();
  const nudge = useNudge(partnerName);
  const [emoji, setEmoji] = useState("");
  const values = { emoji: emoji.trim() || null };
  const form = useForm(nudgesApi.send.body, values);

  const footer = (
    <>
      <View style={styles.outcome}>{nudge.outcome && <Notice {...nudge.outcome} />}</View>
      <Button
        label="Send “thinking of you”"
        busy={nudge.busy}
        disabled={nudge.waiting}
        onPress={form.submit(nudge.send)}
      />
    </>
  );
  return (
    <Screen
      title="Nudge"
      header={<TopBar title="Nudge" />}
      footer={footer}
      centred
      style={[styles.page, !short && styles.airy]}
    >
      <Glow emoji={nudgesApi.send.body.safeParse(values).data?.emoji} sentId={nudge.sentId} />
      <Caption
        title="Thinking of you"
        message={`A little buzz for ${partnerName}.\nIt needs no answer.`}
      />
      <EmojiChoice value={emoji} error={form.errors.emoji} onChange={setEmoji} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: 0 },
  airy: { gap: space.xxl },
  // Room is kept for it, so that the page doesn't jump with each nudge.
  outcome: { minHeight: layout.target },
});
