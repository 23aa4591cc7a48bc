import { z } from "zod";
import type { Endpoints } from "./endpoint";
import { chosenDay, daySchema, idSchema, nextCursorSchema, pageQuery, worldQuery } from "./fields";
import { momentSchema } from "./moments";
import { ritualTypeSchema } from "./rituals";

export const entryKinds = ["ritual", "match", "photo", "note", "bloom", "milestone"] as const;
export type EntryKind = (typeof entryKinds)[number];

const entry = z.object({ id: idSchema, day: daySchema });

const entrySchema = z.discriminatedUnion("kind", [
  entry.extend({
    kind: z.literal("ritual"),
    ritualId: idSchema,
    type: ritualTypeSchema,
    title: z.string(),
    seen: z.boolean().describe("Until this is true, the card shows only the title"),
    text: z.string().nullable().describe("The prompt; null for picks, as are `mine` and `theirs`"),
    mine: z.string().nullable(),
    theirs: z.string().nullable(),
    matched: z.array(z.string()).describe("The options that both chose"),
  }),
  entry.extend({ kind: z.literal("match"), ritualId: idSchema }),
  entry.extend({
    kind: z.literal("photo"),
    momentId: idSchema,
    ...momentSchema.pick({ prompt: true, mine: true, theirs: true }).shape,
  }),
  entry.extend({
    kind: z.literal("note"),
    noteId: idSchema,
    fromMe: z.boolean(),
    body: z.string(),
  }),
  entry.extend({ kind: z.literal("bloom"), generation: z.int(), days: z.int() }),
  entry.extend({ kind: z.literal("milestone"), title: z.string() }),
]);
export type KeepsakeEntry = z.infer<typeof entrySchema>;

const periodSchema = z.object({
  from: daySchema,
  to: daySchema,
  counts: z.record(z.enum(entryKinds), z.int()),
  highlights: z.array(z.object({ kind: z.enum(entryKinds), title: z.string() })),
});
/** What a week or a month holds. Periods with no entry are left out. */
export type Period = z.infer<typeof periodSchema>;

export const keepsakeApi = {
  memories: {
    method: "GET",
    path: "/keepsake",
    summary: "List keepsake entries, newest first, optionally between two days",
    query: pageQuery.extend({
      from: chosenDay("The first day").optional(),
      to: chosenDay("The last day").optional(),
    }),
    response: z.object({ entries: z.array(entrySchema), nextCursor: nextCursorSchema }),
  },
  weeks: {
    method: "GET",
    path: "/keepsake/weeks",
    summary: "Sum up the keepsake by ISO week, newest first",
    query: pageQuery,
    response: z.object({
      weeks: z.array(periodSchema.extend({ week: z.string().describe("Such as 2026-W53") })),
      nextCursor: nextCursorSchema,
    }),
  },
  year: {
    method: "GET",
    path: "/keepsake/year",
    summary: "Sum up one year by month, newest first. The default is the world's latest year",
    query: worldQuery.extend({
      year: z.coerce.number<number>().int().min(1900).max(9999).optional(),
    }),
    response: z.object({
      year: z.int(),
      firstYear: z.int(),
      lastYear: z.int(),
      months: z.array(periodSchema.extend({ month: z.string().describe("Such as 2027-01") })),
    }),
  },
} as const satisfies Endpoints;
