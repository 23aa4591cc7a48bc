import { createMediaFolder } from "@windowsill/backend/adapters/mediaFolder";
import { createPostgresEvents } from "@windowsill/backend/adapters/postgresEvents";
import { createApp, mountRoutes } from "@windowsill/backend/app";
import { openDatabase } from "@windowsill/backend/db/database";
import { migrateDatabase } from "@windowsill/backend/db/migrate";
import type { Dependencies } from "@windowsill/backend/dependencies";
import { createSendLimit } from "@windowsill/backend/lib/sendLimit";
import { type Listening, listen } from "@windowsill/backend/listen";
import { pino } from "pino";
import { createLocalApple } from "./localApple";
import { createLocalPush } from "./localPush";
import { createMailbox } from "./mailbox";
import { devRoutes } from "./routes";
import { createSettableClock } from "./settableClock";

export interface DevSettings {
  host: string;
  port: number;
  databaseUrl: string;
  mediaDir: string;
  allowedOrigins: string[];
}

/** The real app, handed a local mailbox, push, Apple and a settable clock, with the `/dev` routes. */
export async function startDevServer(settings: DevSettings): Promise<Listening> {
  await migrateDatabase(settings.databaseUrl);
  const database = openDatabase(settings.databaseUrl);
  const log = pino({ level: "warn" });
  const clock = createSettableClock();
  const standIns = {
    clock,
    mail: createMailbox(),
    push: createLocalPush(),
    apple: createLocalApple(clock),
  };
  const deps: Dependencies = {
    ...database,
    ...standIns,
    log,
    events: createPostgresEvents(database.client, log),
    media: createMediaFolder(settings.mediaDir),
    sendLimit: createSendLimit(),
    trustedProxies: [],
    allowedOrigins: settings.allowedOrigins,
  };
  const app = createApp(deps);
  mountRoutes(app, deps, devRoutes(standIns));
  const { port, stop } = await listen(deps, app, { host: settings.host, port: settings.port });
  return {
    port,
    async stop(): Promise<void> {
      await stop();
      await database.client.end();
    },
  };
}
