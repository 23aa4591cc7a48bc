import { z } from "zod";
import type { Endpoints } from "./endpoint";
import { chosenDay, displayNameSchema, idSchema, instantSchema, timezoneSchema } from "./fields";

const SIX_CHARACTERS = "The code is six letters and digits.";

export const inviteCodeSchema = z
  .string(SIX_CHARACTERS)
  .overwrite((code) =>
    code
      .normalize("NFKC")
      .replace(/[\s\u200b-\u2015-]/g, "")
      .toUpperCase(),
  )
  .regex(/^[A-Z0-9]{6}$/, SIX_CHARACTERS);

export const inviteSchema = z.object({ inviteCode: z.string(), codeExpiresAt: instantSchema });
export type Invite = z.infer<typeof inviteSchema>;

const arrival = z.object({ displayName: displayNameSchema, timezone: timezoneSchema });

export const pairingApi = {
  start: {
    method: "POST",
    path: "/couples",
    summary: "Start a world and get its invite code",
    status: 201,
    body: arrival.extend({ startDate: chosenDay("The start date").nullish() }),
    response: inviteSchema.extend({ id: idSchema }),
  },
  renewCode: {
    method: "POST",
    path: "/couples/code",
    summary: "Replace the invite code",
    response: inviteSchema,
  },
  join: {
    method: "POST",
    path: "/couples/join",
    summary: "Join a world with its code",
    body: z.object({ code: inviteCodeSchema, ...arrival.shape }),
    response: z.object({ id: idSchema }),
  },
  setTimezone: {
    method: "PUT",
    path: "/couples/timezone",
    summary: "Choose the zone whose midnight starts the couple's day",
    body: z.object({ timezone: timezoneSchema }),
  },
  leave: {
    method: "POST",
    path: "/couples/leave",
    summary: "Close the world. Both people keep its keepsake, read-only",
  },
} as const satisfies Endpoints;
