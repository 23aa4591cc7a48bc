import { z } from "zod";
import type { Endpoints } from "./endpoint";
import { idSchema, imageSchema } from "./fields";
import { stages } from "./plant";
import { tokenSchema } from "./signIn";

const widgetSchema = z.object({
  stage: z.enum(stages),
  caption: z.string().describe("The words beside the doodle, or beside the heart if there is none"),
  doodle: imageSchema.extend({ id: idSchema }).nullable(),
});
export type WidgetContent = z.infer<typeof widgetSchema>;

export const widgetApi = {
  issueToken: {
    method: "POST",
    path: "/widget/token",
    summary: "Replace this device's widget token. It ends on sign-out or leaving",
    status: 201,
    response: tokenSchema,
  },
  read: {
    method: "GET",
    path: "/widget",
    summary: "Read what the widget shows",
    token: "widget",
    response: widgetSchema,
  },
  image: {
    method: "GET",
    path: "/widget/doodles/:id",
    summary: "Read the doodle that the widget shows, and no other",
    token: "widget",
    image: true,
  },
} as const satisfies Endpoints;
