import { type Ritual, ritualsApi } from "@windowsill/shared/rituals";
import { useDraft } from "../../hooks/useDraft";
import { useForm } from "../../hooks/useForm";
import { useSend } from "../../hooks/useSend";
import { type AnswerDraft, answerDraftSchema, answerFrom } from "./answerDraft";

interface AnswerForm extends AnswerDraft {
  change(changes: Partial<AnswerDraft>): void;
  seal(): void;
  errors: { values?: string; because?: string; storing?: string };
}

/** The draft is named after its ritual, so it stays there when the day turns. */
export function useAnswer({ id, prompts }: Ritual): AnswerForm {
  const blank = { values: prompts.map(() => ""), because: "" };
  const [draft, setDraft, clearDraft] = useDraft(`ritual.${id}`, answerDraftSchema, blank);
  const form = useForm(ritualsApi.answer.body, answerFrom(draft));
  const sender = useSend("answer");

  return {
    ...draft,
    change: (changes) => setDraft({ ...draft, ...changes }),
    seal: form.submit(async (body) => {
      if (await sender.send({ id, body })) clearDraft();
    }),
    errors: { ...form.errors, storing: sender.error },
  };
}
