import { ritualsApi } from "@windowsill/shared/rituals";
import { answerRitual } from "../services/answers";
import { markRevealSeen, readReveal, setLine } from "../services/reveals";
import { listRituals, readRitual } from "../services/rituals";
import { type Route, route } from "./route";

export const ritualRoutes: Route[] = [
  route(ritualsApi.list, (visit, { query }) => listRituals(visit, query)),
  route(ritualsApi.read, (visit, { id }) => readRitual(visit, id)),
  route(ritualsApi.answer, (send, { id, body }) => answerRitual(send, id, body)),
  route(ritualsApi.reveal, (visit, { id }) => readReveal(visit, id)),
  route(ritualsApi.markSeen, (send, { id }) => markRevealSeen(send, id)),
  route(ritualsApi.setLine, (send, { id, body }) => setLine(send, id, body.text)),
];
