import type { Reveal } from "@windowsill/shared/rituals";
import { z } from "zod";
import { useAccount } from "../../hooks/useAccount";
import { useDraft } from "../../hooks/useDraft";
import { useSend } from "../../hooks/useSend";
import { useUnsent } from "../../hooks/useUnsent";
import type { Entry } from "../../sync/sends";

const draftSchema = z.string().nullable();

interface MyLine {
  /** The line as this person last left it, whether or not the server has it yet. */
  text: string | null;
  unsent: Entry<"line"> | undefined;
  /** Null unless they are in the middle of writing. */
  draft: string | null;
  setDraft(text: string): void;
  clearDraft(): void;
  save(text: string | null): Promise<void>;
  error: string | undefined;
}

export function useMyLine({ id, mine }: Reveal): MyLine {
  const { outbox } = useAccount();
  const sender = useSend("line");
  const [draft, setDraft, clearDraft] = useDraft(`line.${id}`, draftSchema, null);
  const unsent = useUnsent("line")
    .filter((entry) => entry.id === id)
    .at(-1);

  async function save(text: string | null): Promise<void> {
    if (!(await sender.send({ id, body: { text } }))) return;
    clearDraft();
    if (unsent?.refusal) await outbox.discard(unsent.key);
  }

  return {
    text: unsent ? unsent.body.text : mine.line,
    unsent,
    draft,
    setDraft,
    clearDraft,
    save,
    error: sender.error ?? unsent?.refusal?.message,
  };
}
