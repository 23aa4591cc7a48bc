import { z } from "zod";
import type { Endpoints } from "./endpoint";
import { daySchema, displayNameSchema, idSchema, instantSchema, timezoneSchema } from "./fields";
import { limits } from "./limits";
import { inviteSchema } from "./pairing";

/** What a person can choose not to be notified of. */
export const topicSchema = z.enum(["rituals", "doodles", "nudges", "notes", "moments"]);
export type Topic = z.infer<typeof topicSchema>;

const reminderHour = z.int().min(0).max(23).nullable();

const meSchema = z.object({
  id: idSchema,
  email: z.string().nullable(),
  displayName: z.string().nullable(),
  timezone: z.string(),
  hasPassword: z.boolean(),
  mutedTopics: z.array(topicSchema),
  reminderHour,
  coupleId: idSchema.nullable(),
  invite: inviteSchema
    .extend({ expired: z.boolean() })
    .nullable()
    .describe("Set while the world waits for its second person"),
  pastWorlds: z.array(
    z.object({
      id: idSchema,
      partnerName: z.string().nullable(),
      pairedOn: daySchema,
      endedOn: daySchema,
    }),
  ),
});
export type Me = z.infer<typeof meSchema>;

export const accountApi = {
  me: { method: "GET", path: "/me", summary: "Read your account", response: meSchema },
  update: {
    method: "PATCH",
    path: "/me",
    summary: "Change your name, own time zone or notifications",
    body: z
      .object({
        displayName: displayNameSchema,
        timezone: timezoneSchema,
        mutedTopics: z.array(topicSchema).max(topicSchema.options.length),
        reminderHour,
      })
      .partial(),
    response: meSchema,
  },
  setPassword: {
    method: "PUT",
    path: "/me/password",
    summary: "Set or replace your password",
    body: z.object({
      password: z
        .string("Choose a password.")
        .min(limits.passwordMin, `A password needs at least ${limits.passwordMin} characters.`)
        .max(limits.passwordMax, `A password can be up to ${limits.passwordMax} characters.`),
    }),
  },
  erase: {
    method: "DELETE",
    path: "/me",
    summary: "Delete your account and all that you made, in every world",
  },
  devices: {
    method: "GET",
    path: "/sessions",
    summary: "List the devices on which you are signed in",
    response: z.object({
      sessions: z.array(
        z.object({
          id: idSchema,
          deviceName: z.string().nullable(),
          createdAt: instantSchema,
          current: z.boolean(),
        }),
      ),
    }),
  },
  signOut: { method: "DELETE", path: "/session", summary: "Sign out on this device" },
  signOutElsewhere: {
    method: "DELETE",
    path: "/sessions/others",
    summary: "Sign out on every other device",
  },
  setPushToken: {
    method: "PUT",
    path: "/session/push-token",
    summary: "Keep a push token with this device's sign-in",
    body: z.object({ pushToken: z.string().regex(/^[ -~]{1,1024}$/) }),
  },
} as const satisfies Endpoints;
