import { healthApi } from "@windowsill/shared/api";
import { bareRoute, type Route } from "./route";

export const healthRoutes: Route[] = [
  bareRoute(healthApi.check, async ({ client }) => {
    await client`select 1`;
    return { status: "ok" as const };
  }),
];
