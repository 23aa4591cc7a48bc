import { Hono } from "hono";
import type { Dependencies } from "./dependencies";
import { Refusal } from "./lib/refusal";
import { preflightReply, replying } from "./middleware/reply";
import { accountRoutes } from "./routes/account";
import { dateRoutes } from "./routes/dates";
import { doodleRoutes } from "./routes/doodles";
import { endingRoutes } from "./routes/endings";
import { healthRoutes } from "./routes/health";
import { homeRoutes } from "./routes/home";
import { keepsakeRoutes } from "./routes/keepsake";
import { momentRoutes } from "./routes/moments";
import { noteRoutes } from "./routes/notes";
import { nudgeRoutes } from "./routes/nudges";
import { pairingRoutes } from "./routes/pairing";
import { ritualRoutes } from "./routes/rituals";
import type { Route } from "./routes/route";
import { signInRoutes } from "./routes/signIn";
import { widgetRoutes } from "./routes/widget";

const allRoutes = [
  ...healthRoutes,
  ...signInRoutes,
  ...accountRoutes,
  ...pairingRoutes,
  ...homeRoutes,
  ...ritualRoutes,
  ...doodleRoutes,
  ...widgetRoutes,
  ...nudgeRoutes,
  ...noteRoutes,
  ...momentRoutes,
  ...keepsakeRoutes,
  ...dateRoutes,
  ...endingRoutes,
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
