import { z } from "zod";
import type { Endpoints } from "./endpoint";
import { daySchema, idSchema, nextCursorSchema, pageQuery } from "./fields";
import { maxLength } from "./limits";
import { typedText } from "./text";

export const ritualTypeSchema = z.enum(["picks", "wyr", "question"]);
export type RitualType = z.infer<typeof ritualTypeSchema>;

const promptSchema = z.object({
  id: z.string(),
  text: z.string(),
  optionA: z.string().nullable(),
  optionB: z.string().nullable(),
});
export type Prompt = z.infer<typeof promptSchema>;

export const ritualSummarySchema = z.object({
  id: idSchema,
  day: daySchema,
  type: ritualTypeSchema,
  title: z.string(),
  state: z.enum(["open", "half", "revealed"]),
  status: z
    .enum(["unplayed", "partner_played", "waiting", "ready", "seen"])
    .describe("Where the ritual stands for the person asking"),
});
export type RitualSummary = z.infer<typeof ritualSummarySchema>;

const answerSchema = z.object({ values: z.array(z.string()), because: z.string().nullable() });
export type Answer = z.infer<typeof answerSchema>;

const ritualSchema = ritualSummarySchema.extend({
  prompts: z.array(promptSchema),
  mine: answerSchema.nullable(),
});
export type Ritual = z.infer<typeof ritualSchema>;

const revealedAnswer = answerSchema.extend({ line: z.string().nullable() });

const revealSchema = ritualSchema.extend({
  talk: z.string(),
  partnerName: z.string().nullable(),
  readOnly: z.boolean().describe("True in a world that has closed"),
  mine: revealedAnswer,
  theirs: revealedAnswer.nullable().describe("Null once the partner's account is deleted"),
  matches: z.int().nullable().describe("Null for a question, and when `theirs` is null"),
});
export type Reveal = z.infer<typeof revealSchema>;

/** The words behind a value: the chosen option, or the text itself for a question. */
export function wordsFor(prompt: Prompt, value: string): string {
  return (value === "A" ? prompt.optionA : prompt.optionB) ?? value;
}

/** Why these values are no whole answer to these prompts, or null if they are one. */
export function findAnswerProblem(prompts: Prompt[], values: string[]): string | null {
  if (prompts[0]?.optionA === null) {
    return values.length === 1 ? null : "Your answer must be one text.";
  }
  const whole = values.length === prompts.length && values.every((v) => v === "A" || v === "B");
  return whole ? null : "Your answer needs one choice, A or B, for every card.";
}

export const ritualsApi = {
  list: {
    method: "GET",
    path: "/rituals",
    summary: "List every day's ritual, newest first",
    query: pageQuery,
    response: z.object({ rituals: z.array(ritualSummarySchema), nextCursor: nextCursorSchema }),
  },
  read: {
    method: "GET",
    path: "/rituals/:id",
    summary: "Read a ritual's prompts and your own answer",
    response: ritualSchema,
  },
  answer: {
    method: "POST",
    path: "/rituals/:id/answers",
    summary: "Seal your answer. The second answer reveals the ritual",
    status: 201,
    queueable: true,
    body: z.object({
      values: z
        .array(typedText("Your answer", maxLength.answer), "Your answer can’t be blank.")
        .min(1)
        .max(5, "Your answer has too many values."),
      because: typedText("Your “because”", maxLength.because).nullish(),
    }),
    response: ritualSchema,
  },
  reveal: {
    method: "GET",
    path: "/rituals/:id/reveal",
    summary: "Read both answers. Refused with 403 while sealed",
    response: revealSchema,
  },
  markSeen: {
    method: "POST",
    path: "/rituals/:id/seen",
    summary: "Record that you opened the reveal. Your partner is never told",
    queueable: true,
  },
  setLine: {
    method: "PUT",
    path: "/rituals/:id/line",
    summary: "Add or edit your line under a reveal, or remove it with null",
    queueable: true,
    body: z.object({ text: typedText("The text of your line", maxLength.line).nullable() }),
    response: revealSchema,
  },
} as const satisfies Endpoints;
