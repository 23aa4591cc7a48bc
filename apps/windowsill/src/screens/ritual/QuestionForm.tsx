import { maxLength } from "@windowsill/shared/limits";
import type { Ritual } from "@windowsill/shared/rituals";
import { countCharacters } from "@windowsill/shared/text";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FocusPoint } from "../../ui/FocusPoint";
import { Text } from "../../ui/Text";
import { TextField } from "../../ui/TextField";
import { space } from "../../ui/theme";
import { typeNames } from "../rituals/standing";
import { AnswerPage } from "./AnswerPage";
import { PromptText } from "./PromptText";
import { useAnswer } from "./useAnswer";

export function QuestionForm({ ritual }: { ritual: Ritual }): ReactElement {
  const { values, change, seal, errors } = useAnswer(ritual);
  const [text = ""] = values;
  return (
    <AnswerPage ritual={ritual} error={errors.storing} onSeal={seal}>
      {ritual.prompts.map((prompt) => (
        <FocusPoint key={prompt.id} style={styles.prompt}>
          <Text variant="eyebrow" tone="softInk" centred>
            {typeNames.question}
          </Text>
          <PromptText>{prompt.text}</PromptText>
        </FocusPoint>
      ))}
      <TextField
        label="Your answer"
        placeholder="A sentence is plenty."
        multiline
        value={text}
        onChangeText={(typed) => change({ values: [typed] })}
        error={errors.values}
        counter={{ count: countCharacters(text), max: maxLength.answer }}
        style={styles.answer}
      />
    </AnswerPage>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: space.sm },
  answer: { minHeight: 208 },
});
