import { z } from "zod";
import { idSchema } from "./fields";

/**
 * The socket's first message is `{ token }`. After `ready`, the app sends `{ type: "ping" }` on
 * every heartbeat and the server answers `pong`.
 */
export const socket = {
  path: "/events",
  heartbeatSeconds: 20,
  /** The close code for a token that is wrong or has been revoked. */
  signedOutCode: 4401,
} as const;

/** Events carry ids, never content: the app learns what changed by reading again. */
export const eventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.enum(["ready", "pong", "refetch", "plant_grew", "dates_changed"]) }),
  z.object({
    type: z.enum(["partner_joined", "world_changed", "world_ended"]),
    coupleId: idSchema,
  }),
  z.object({
    type: z.enum(["ritual_played", "ritual_revealed", "line_changed"]),
    ritualId: idSchema,
  }),
  z.object({ type: z.enum(["doodle_confirmed", "doodle_deleted"]), doodleId: idSchema }),
  z.object({ type: z.literal("nudge_sent"), nudgeId: idSchema }),
  z.object({ type: z.enum(["note_sealed", "note_due", "note_deleted"]), noteId: idSchema }),
  z.object({
    type: z.enum(["moment_started", "moment_changed", "moment_revealed"]),
    momentId: idSchema,
  }),
]);
export type WorldEvent = z.infer<typeof eventSchema>;
