import type { Sent } from "@windowsill/shared/endpoint";
import type { ritualsApi } from "@windowsill/shared/rituals";
import { z } from "zod";

export type SentAnswer = Sent<typeof ritualsApi.answer, "body">;

/** One value for each prompt, which is empty until it is answered. */
export const answerDraftSchema = z.object({ values: z.array(z.string()), because: z.string() });
export type AnswerDraft = z.infer<typeof answerDraftSchema>;

export function answerFrom({ values, because }: AnswerDraft): SentAnswer {
  return { values, because: because.trim() || null };
}

/** The first card without a pick, looking onwards from `from`. With none, the page after them. */
export function nextOpenCard(values: string[], from = 0): number {
  const open = values.flatMap((value, place) => (value ? [] : [place]));
  return open.find((place) => place >= from) ?? open[0] ?? values.length;
}
