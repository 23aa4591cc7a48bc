import { maxLength } from "@windowsill/shared/limits";
import type { Ritual } from "@windowsill/shared/rituals";
import { countCharacters } from "@windowsill/shared/text";
import { Fragment, type ReactElement } from "react";
import { FocusPoint } from "../../ui/FocusPoint";
import { TextField } from "../../ui/TextField";
import { AnswerPage } from "./AnswerPage";
import { Options } from "./Options";
import { PromptText } from "./PromptText";
import { useAnswer } from "./useAnswer";

export function RatherForm({ ritual }: { ritual: Ritual }): ReactElement {
  const { values, because, change, seal, errors } = useAnswer(ritual);
  const [chosen] = values;
  return (
    <AnswerPage ritual={ritual} error={errors.storing} disabled={!chosen} onSeal={seal}>
      {ritual.prompts.map((prompt) => (
        <Fragment key={prompt.id}>
          <FocusPoint>
            <PromptText>{prompt.text}</PromptText>
          </FocusPoint>
          <Options
            prompt={prompt}
            chosen={chosen}
            onChoose={(value) => change({ values: [value] })}
          />
        </Fragment>
      ))}
      <TextField
        label="Because…"
        hint="Optional. It’s sealed with your choice."
        grows
        returnKeyType="done"
        value={because}
        onChangeText={(text) => change({ because: text })}
        error={errors.because}
        counter={{ count: countCharacters(because), max: maxLength.because }}
      />
    </AnswerPage>
  );
}
