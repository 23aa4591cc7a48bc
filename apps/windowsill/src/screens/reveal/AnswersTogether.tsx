import type { Reveal } from "@windowsill/shared/rituals";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Bubble } from "../../ui/Bubble";
import { Card } from "../../ui/Card";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { Reasons } from "./Reasons";
import { pairsOf, partnerOf } from "./story";

function Because({ text }: { text: string | null | undefined }): ReactNode {
  if (!text) return null;
  return <Text variant="caption" tone="softInk" userText>{`“${text}”`}</Text>;
}

export function AnswersTogether({ reveal }: { reveal: Reveal }): ReactNode {
  return pairsOf(reveal).map(({ prompt, mine, theirs, matched }) => (
    <Card key={prompt.id} style={styles.card}>
      <Text variant="heading" style={styles.prompt}>
        {prompt.text}
      </Text>
      {matched ? (
        <>
          <Bubble tone="leaf" name="Both of you" text={mine} />
          <Reasons reveal={reveal} />
        </>
      ) : (
        <>
          <Bubble tone="wax" name="You" text={mine}>
            <Because text={reveal.mine.because} />
          </Bubble>
          {theirs !== null && (
            <Bubble tone="dusk" name={partnerOf(reveal)} text={theirs}>
              <Because text={reveal.theirs?.because} />
            </Bubble>
          )}
        </>
      )}
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  prompt: { marginBottom: space.xs },
});
