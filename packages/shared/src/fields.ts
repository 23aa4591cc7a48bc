import { z } from "zod";
import { maxLength } from "./limits";
import { typedLine } from "./text";

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const idSchema = z.guid();
export const instantSchema = z.iso.datetime({ offset: true });
export const daySchema = z.iso.date();

/** A calendar date that a person chose. */
export function chosenDay(label: string): z.ZodISODate {
  return z.iso
    .date(`${label} must be a real date, written YYYY-MM-DD.`)
    .refine((day) => day >= "1900", `${label} can’t be before 1900.`);
}

export const displayNameSchema = typedLine("Your display name", maxLength.name);

export const timezoneSchema = z
  .string("The timezone is missing.")
  .trim()
  .refine(isTimeZone, "That timezone isn’t one we know. Use a name such as Europe/Lisbon.");

export const imageSchema = z.object({ imageUrl: z.string() });

/** Reads default to the caller's active world; `coupleId` names one that they have left. */
export const worldQuery = z.object({ coupleId: idSchema.optional() });
export const pageQuery = worldQuery.extend({ cursor: z.string().max(100).optional() });
export const nextCursorSchema = z.string().nullable();
