import { keepsakeApi } from "@windowsill/shared/keepsake";
import { listMemories } from "../services/memories";
import { listWeeks, readYear } from "../services/periods";
import { type Route, route } from "./route";

export const keepsakeRoutes: Route[] = [
  route(keepsakeApi.memories, (visit, { query }) => listMemories(visit, query)),
  route(keepsakeApi.weeks, (visit, { query }) => listWeeks(visit, query)),
  route(keepsakeApi.year, (visit, { query }) => readYear(visit, query)),
];
