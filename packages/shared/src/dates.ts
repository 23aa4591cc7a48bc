import { z } from "zod";
import type { Endpoints } from "./endpoint";
import { chosenDay, daySchema, idSchema, worldQuery } from "./fields";
import { maxLength } from "./limits";
import { typedLine } from "./text";

const dateFields = z.object({
  title: typedLine("The title", maxLength.dateTitle),
  date: chosenDay("The date"),
  yearly: z.boolean("Say whether the date repeats yearly, with true or false."),
});

const dateEntrySchema = z.object({
  id: idSchema,
  title: z.string(),
  date: daySchema,
  yearly: z.boolean(),
  kind: z.enum(["custom", "milestone"]),
  nextOn: daySchema.nullable().describe("Null for a past date that does not repeat"),
});
export type DateEntry = z.infer<typeof dateEntrySchema>;

export const datesApi = {
  list: {
    method: "GET",
    path: "/dates",
    summary: "List anniversaries and reached milestones: the soonest first, then the past",
    query: worldQuery,
    response: z.object({ today: daySchema, dates: z.array(dateEntrySchema) }),
  },
  add: {
    method: "POST",
    path: "/dates",
    summary: "Add a date",
    status: 201,
    queueable: true,
    body: dateFields,
    response: dateEntrySchema,
  },
  edit: {
    method: "PATCH",
    path: "/dates/:id",
    summary: "Edit a date. Milestones can't be edited",
    body: dateFields.partial(),
    response: dateEntrySchema,
  },
  remove: { method: "DELETE", path: "/dates/:id", summary: "Delete a date" },
} as const satisfies Endpoints;
