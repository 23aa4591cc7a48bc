import emojiRegex from "emoji-regex";
import { z } from "zod";
import type { Endpoints } from "./endpoint";
import { idSchema } from "./fields";

const ONE_EMOJI = "A nudge can carry one emoji.";

const emojiSchema = z
  .string(ONE_EMOJI)
  .trim()
  .max(32, { error: ONE_EMOJI, abort: true })
  .refine((text) => emojiRegex().exec(text)?.[0] === text, ONE_EMOJI);

export const nudgesApi = {
  send: {
    method: "POST",
    path: "/nudges",
    summary: "Send “thinking of you”, up to ten times a day",
    status: 201,
    queueable: true,
    body: z.object({ emoji: emojiSchema.nullish() }),
    response: z.object({ id: idSchema }),
  },
} as const satisfies Endpoints;
