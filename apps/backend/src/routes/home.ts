import { homeApi } from "@windowsill/shared/home";
import { readToken } from "../middleware/request";
import { tapPlant } from "../services/actions";
import { readHome } from "../services/home";
import { dismissNotice } from "../services/notices";
import { bareRoute, type Route, route } from "./route";

export const homeRoutes: Route[] = [
  bareRoute(homeApi.read, (deps, { c }) => readHome(deps, readToken(c))),
  route(homeApi.tapPlant, tapPlant),
  route(homeApi.dismiss, (send, { body }) => dismissNotice(send, body)),
];
