import { z } from "zod";
import type { Endpoints } from "./endpoint";
import { idSchema, imageSchema, instantSchema } from "./fields";
import { stages } from "./plant";
import { ritualSummarySchema } from "./rituals";

const plantSchema = z.object({ generation: z.int(), growth: z.int(), stage: z.enum(stages) });
export type Plant = z.infer<typeof plantSchema>;

export const noticeKinds = ["doodle", "nudge", "note", "note_due", "moment", "bloom"] as const;
export type NoticeKind = (typeof noticeKinds)[number];

const noticeSchema = z.object({
  kind: z.enum(noticeKinds),
  id: idSchema.describe("The id of the doodle, nudge, note, moment or keepsake entry"),
  at: instantSchema,
  detail: z
    .string()
    .nullable()
    .describe("A nudge's emoji, a bloom's generation, or a moment's state"),
});
/** Something that this person has not looked at yet. */
export type Notice = z.infer<typeof noticeSchema>;

const homeSchema = z.object({
  coupleId: idSchema,
  now: instantSchema,
  nextDayAt: instantSchema,
  timezone: z.string().describe("The zone whose midnight starts the couple's day"),
  myName: z.string(),
  partner: z.object({ name: z.string(), timezone: z.string() }),
  plant: plantSchema,
  streak: z.object({ current: z.int(), best: z.int() }),
  ritual: ritualSummarySchema.describe("Today's ritual; its day is the couple's day"),
  earlier: ritualSummarySchema
    .nullable()
    .describe("One earlier ritual: ready to open, else played by the partner, else unplayed"),
  doodle: imageSchema.extend({ id: idSchema, createdAt: instantSchema }).nullable(),
  notices: z.array(noticeSchema).describe("What is unseen, one of each kind at most"),
});
export type Home = z.infer<typeof homeSchema>;

export const homeApi = {
  read: { method: "GET", path: "/home", summary: "Read all that Home shows", response: homeSchema },
  tapPlant: {
    method: "POST",
    path: "/plant/taps",
    summary: "Tap the plant. It grows once a day for each person",
    queueable: true,
    response: plantSchema,
  },
  dismiss: {
    method: "POST",
    path: "/notices/seen",
    summary: "Dismiss a notice",
    queueable: true,
    body: noticeSchema.pick({ kind: true, id: true }),
  },
} as const satisfies Endpoints;
