import { limits, maxLength } from "@windowsill/shared/limits";
import { momentsApi } from "@windowsill/shared/moments";
import { countCharacters } from "@windowsill/shared/text";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { z } from "zod";
import { useDraft } from "../../hooks/useDraft";
import { useForm } from "../../hooks/useForm";
import { useSend } from "../../hooks/useSend";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { TextField } from "../../ui/TextField";
import { Suggestions } from "../gifts/Suggestions";

const FIRST_PROMPT = "Your view right now";
const PROMPTS = [
  FIRST_PROMPT,
  "Your sky",
  "What you’re drinking",
  "Your face",
  "Something that made you smile",
];

const draftSchema = z.string();

type Props = { onStarted: (id: string) => void; onClose: () => void };

export function StartMoment({ onStarted, onClose }: Props): ReactElement {
  const [typed, setTyped, forgetPrompt] = useDraft("moment", draftSchema, "");
  const [suggested, setSuggested] = useState(typed ? "" : FIRST_PROMPT);
  const form = useForm(momentsApi.start.body, { prompt: suggested || typed });
  const { send, status, reply, error } = useSend("moment");
  const start = form.submit((body) => status === "idle" && send({ body }));

  // One that is waiting or was refused is shown on the list behind this sheet.
  const leave = useEffectEvent(() => {
    forgetPrompt();
    onClose();
    if (reply) onStarted(reply.id);
  });
  useEffect(() => {
    if (status !== "idle" && status !== "sending") leave();
  }, [status]);

  const footer = (
    <>
      {error && <Notice kind="error" message={error} />}
      <Button label="Start" busy={status === "sending"} onPress={start} />
    </>
  );
  return (
    <Sheet visible title="A photo each, of…" onClose={onClose} footer={footer}>
      <Text tone="softInk">
        {`It stays open for ${limits.momentHours} hours. The photos are hidden until both are in.`}
      </Text>
      <Suggestions
        label="Suggested prompts"
        options={PROMPTS}
        value={suggested}
        onChange={setSuggested}
      />
      <TextField
        label="Or your own prompt"
        grows
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setSuggested("");
        }}
        onSubmitEditing={start}
        returnKeyType="go"
        counter={{ count: countCharacters(typed), max: maxLength.momentPrompt }}
        error={form.errors.prompt}
      />
    </Sheet>
  );
}
