import { z } from "zod";

/** Every way the server says no: its status and the message shown unless a better one is given. */
export const refusals = {
  bad_input: [400, "Something in that isn’t right."],
  signed_out: [401, "Please sign in again."],
  wrong_credentials: [401, "Those details don’t match."],
  sealed: [403, "This is still sealed."],
  not_yours: [403, "Only the person who made this can change it."],
  not_found: [404, "That isn’t here any more."],
  no_world: [404, "You aren’t in a world for two yet."],
  code_not_found: [404, "Code not found"],
  world_full: [409, "This world already has two people"],
  own_code: [409, "That is your own code. Send it to your partner, or enter theirs."],
  already_paired: [409, "You are already in a world for two."],
  already_answered: [409, "You have already sealed an answer to this one."],
  world_changed: [409, "This was meant for a world that has since closed."],
  moment_open: [409, "A photo moment is already open."],
  photo_posted: [409, "Your photo is already in this moment."],
  code_expired: [410, "Code expired"],
  moment_expired: [410, "This moment closed before your photo arrived."],
  nudge_stale: [410, "This nudge waited over an hour for a connection, so it wasn’t sent."],
  too_large: [413, "That is too large to send."],
  bad_image: [415, "That picture couldn’t be read."],
  nudge_limit: [429, "That’s ten nudges today, the daily limit. There will be more tomorrow."],
  throttled: [429, "That’s a lot at once. Please try again in a little while."],
  internal: [500, "Something went wrong on our side. Please try again."],
  unavailable: [503, "Windowsill can’t do that just now. Please try again in a moment."],
} as const;

export type RefusalCode = keyof typeof refusals;

/** The code is any string, so that an older app can show a newer server's refusal. */
export const refusalSchema = z.object({ code: z.string(), message: z.string() });

const passing: readonly string[] = [
  "signed_out",
  "throttled",
  "internal",
  "unavailable",
] satisfies RefusalCode[];

/** Whether the very same send could succeed later. */
export function isWorthRetrying(code: string): boolean {
  return passing.includes(code);
}
