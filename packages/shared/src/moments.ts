import { z } from "zod";
import type { Endpoints } from "./endpoint";
import { idSchema, imageSchema, instantSchema, nextCursorSchema, pageQuery } from "./fields";
import { maxLength } from "./limits";
import { typedLine } from "./text";

export const momentSchema = z.object({
  id: idSchema,
  prompt: z.string().nullable().describe("Null once its author's account is deleted"),
  state: z.enum(["open", "revealed", "expired"]),
  startedByMe: z.boolean(),
  startedAt: instantSchema,
  expiresAt: instantSchema,
  partnerPosted: z.boolean(),
  mine: imageSchema.nullable(),
  theirs: imageSchema.nullable().describe("Null unless the moment is revealed"),
});
export type Moment = z.infer<typeof momentSchema>;

export const momentsApi = {
  start: {
    method: "POST",
    path: "/moments",
    summary: "Start a photo moment, open for 24 hours",
    status: 201,
    queueable: true,
    body: z.object({ prompt: typedLine("The prompt", maxLength.momentPrompt) }),
    response: z.object({ id: idSchema }),
  },
  list: {
    method: "GET",
    path: "/moments",
    summary: "List the open moment and those with a photo that you can see, newest first",
    query: pageQuery,
    response: z.object({
      now: instantSchema,
      moments: z.array(momentSchema),
      nextCursor: nextCursorSchema,
    }),
  },
  read: { method: "GET", path: "/moments/:id", summary: "Read a moment", response: momentSchema },
  postPhoto: {
    method: "POST",
    path: "/moments/:id/photos",
    summary: "Post your photo. The second photo reveals the moment",
    status: 201,
    queueable: true,
    upload: true,
    response: imageSchema,
  },
  removePhoto: {
    method: "DELETE",
    path: "/moments/:id/photos",
    summary: "Delete your photo, for both. An open moment ends",
  },
  image: { method: "GET", path: "/photos/:id", summary: "Read a photo", image: true },
} as const satisfies Endpoints;
