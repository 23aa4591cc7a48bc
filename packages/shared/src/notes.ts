import { z } from "zod";
import type { Endpoints } from "./endpoint";
import { idSchema, instantSchema, nextCursorSchema, pageQuery } from "./fields";
import { maxLength } from "./limits";
import { typedText } from "./text";

const noteSchema = z.object({
  id: idSchema,
  fromMe: z.boolean(),
  createdAt: instantSchema,
  openAt: instantSchema,
  state: z.enum(["sealed", "due", "opened"]).describe("Never `opened` for the sender"),
  body: z.string().nullable().describe("Null for the recipient until they open it"),
});
export type Note = z.infer<typeof noteSchema>;

export const notesApi = {
  send: {
    method: "POST",
    path: "/notes",
    summary: "Seal a note until a time in the future",
    status: 201,
    queueable: true,
    body: z.object({
      body: typedText("The body of your note", maxLength.note),
      openAt: z.iso.datetime({
        offset: true,
        error: "The open time needs a date, a time and a zone, such as 2030-02-14T08:00:00Z.",
      }),
    }),
    response: z.object({ id: idSchema }),
  },
  list: {
    method: "GET",
    path: "/notes",
    summary: "List sent and received notes: those you have yet to open first, then newest first",
    query: pageQuery,
    response: z.object({
      now: instantSchema,
      notes: z.array(noteSchema),
      nextCursor: nextCursorSchema,
    }),
  },
  open: {
    method: "POST",
    path: "/notes/:id/open",
    summary: "Open a note. Refused with 403 before its time",
    response: noteSchema,
  },
  remove: { method: "DELETE", path: "/notes/:id", summary: "Delete your note, for both" },
} as const satisfies Endpoints;
