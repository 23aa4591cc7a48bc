import { type Ritual, wordsFor } from "@windowsill/shared/rituals";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "../../ui/Button";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import type { SentAnswer } from "./answerDraft";

function Reply({ to, words }: { to: string; words: string }): ReactElement {
  return (
    <View>
      <Text variant="caption" tone="softInk">
        {to}
      </Text>
      <Text variant="strong" tone="wax" userText selectable>
        {words}
      </Text>
    </View>
  );
}

/** Partners see each other's screens, so nothing of the answer is drawn until it is asked for. */
export function MyAnswer({ ritual, answer }: { ritual: Ritual; answer: SentAnswer }): ReactElement {
  const [shown, setShown] = useState(false);
  const noun = ritual.type === "picks" ? "picks" : "answer";
  return (
    <>
      <Button variant="quiet" label={`Look at my ${noun}`} onPress={() => setShown(true)} />
      <Sheet visible={shown} title={`Your ${noun}`} onClose={() => setShown(false)}>
        {ritual.prompts.map((prompt, place) => (
          <Reply
            key={prompt.id}
            to={prompt.text}
            words={wordsFor(prompt, answer.values[place] ?? "")}
          />
        ))}
        {answer.because ? <Reply to="Because…" words={answer.because} /> : null}
      </Sheet>
    </>
  );
}
