import { widgetApi } from "@windowsill/shared/widget";
import { readToken } from "../middleware/request";
import { issueWidgetToken, readWidget, readWidgetImage } from "../services/widget";
import { bareRoute, type Route, route } from "./route";

export const widgetRoutes: Route[] = [
  route(widgetApi.issueToken, issueWidgetToken),
  bareRoute(widgetApi.read, (deps, { c }) => readWidget(deps, readToken(c))),
  bareRoute(widgetApi.image, async (deps, { id, c }) => ({
    type: "image/png" as const,
    bytes: await readWidgetImage(deps, readToken(c), id),
  })),
];
