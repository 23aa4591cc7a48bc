import { nudgesApi } from "@windowsill/shared/nudges";
import { sendNudge } from "../services/nudges";
import { type Route, route } from "./route";

export const nudgeRoutes: Route[] = [
  route(nudgesApi.send, (send, { body }) => sendNudge(send, body.emoji ?? null)),
];
