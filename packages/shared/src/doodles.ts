import { z } from "zod";
import type { Endpoints } from "./endpoint";
import { idSchema, imageSchema, instantSchema, nextCursorSchema, pageQuery } from "./fields";

const doodleSchema = imageSchema.extend({
  id: idSchema,
  fromMe: z.boolean(),
  createdAt: instantSchema,
});
export type Doodle = z.infer<typeof doodleSchema>;

export const doodlesApi = {
  send: {
    method: "POST",
    path: "/doodles",
    summary: "Send a square drawing. The 201 is its confirmation",
    status: 201,
    queueable: true,
    upload: true,
    response: doodleSchema,
  },
  list: {
    method: "GET",
    path: "/doodles",
    summary: "List both partners' doodles, newest first",
    query: pageQuery,
    response: z.object({ doodles: z.array(doodleSchema), nextCursor: nextCursorSchema }),
  },
  image: { method: "GET", path: "/doodles/:id/image", summary: "Read a doodle", image: true },
  remove: { method: "DELETE", path: "/doodles/:id", summary: "Delete your doodle, for both" },
} as const satisfies Endpoints;
