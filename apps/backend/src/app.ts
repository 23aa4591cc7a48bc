import { Hono } from "hono";
import type { Dependencies } from "./dependencies";
import { Refusal } from "./lib/refusal";
import { preflightReply, replying } from "./middleware/reply";
import { accountRoutes } from "./routes/account";
import { healthRoutes } from "./routes/health";
import { homeRoutes } from "./routes/home";
import { pairingRoutes } from "./routes/pairing";
import { ritualRoutes } from "./routes/rituals";
import type { Route } from "./routes/route";

const allRoutes = [
  ...healthRoutes,
  ...accountRoutes,
  ...pairingRoutes,
  ...homeRoutes,
  ...ritualRoutes,
];

export function mountRoutes(app: Hono, deps: Dependencies, routes: Route[]): void {
  for (const { endpoint, answer } of routes) {
    const { method, path } = endpoint;
    app.on(
      method,
      path,
      replying(deps, `${method} ${path}`, (c) => answer(deps, c)),
    );
  }
}

export function createApp(deps: Dependencies): Hono {
  const app = new Hono();
  mountRoutes(app, deps, allRoutes);
  app.notFound(
    replying(deps, "other", (c) => {
      if (c.req.method === "OPTIONS") return preflightReply();
      throw new Refusal("not_found", "There is no such route.");
    }),
  );
  return app;
}
