import { notesApi } from "@windowsill/shared/notes";
import { add } from "date-fns/add";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { z } from "zod";

const MORNING = 8;
const NIGHT = 21;
const SMALL_HOURS_END = 5;

export type QuickTime = { name: string; at: Date };

/** The one-tap times, by the writer's own day. */
export function quickTimes(now: Date): QuickTime[] {
  const at = (hour: number, days = 0): Date => setHours(startOfDay(add(now, { days })), hour);
  const hour = now.getHours();
  return [
    { name: "In an hour", at: add(now, { hours: 1 }) },
    hour < SMALL_HOURS_END && { name: "This morning", at: at(MORNING) },
    hour < NIGHT - 1 && { name: "Tonight", at: at(NIGHT) },
    { name: "Tomorrow morning", at: at(MORNING, 1) },
    { name: "In a week", at: at(MORNING, 7) },
  ].filter(Boolean);
}

/** A draft keeps a quick time by name, so that "In an hour" counts from the sealing. */
export function resolveOpenTime(choice: string, now: Date): Date | null {
  const quick = quickTimes(now).find(({ name }) => name === choice);
  if (quick) return quick.at;
  return z.iso.datetime().safeParse(choice).success ? new Date(choice) : null;
}

export function noteSchemaAt(now: Date): z.ZodType<{ body: string; openAt: string }> {
  return notesApi.send.body.extend({
    openAt: z
      .date("Choose when it opens.")
      .refine((date) => date > now, "The open time must be in the future.")
      .transform((date) => date.toISOString()),
  });
}
