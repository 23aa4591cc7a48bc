import { access, constants, mkdir } from "node:fs/promises";
import { createMediaFolder } from "./adapters/mediaFolder";
import { createPostgresEvents } from "./adapters/postgresEvents";
import { createApp, mountRoutes } from "./app";
import { openDatabase } from "./db/database";
import { migrateDatabase } from "./db/migrate";
import { startWatchdog } from "./db/watchdog";
import type { Dependencies } from "./dependencies";
import { startJobs } from "./jobs/runner";
import { createSendLimit } from "./lib/sendLimit";
import { type Listening, listen } from "./listen";
import type { Route } from "./routes/route";
import { type Settings, SettingsProblem } from "./settings";

type Place = Omit<Settings, "logLevel" | "smtpUrl" | "mailFrom" | "apple"> & { migrations?: URL };
type Services = Pick<Dependencies, "clock" | "log" | "mail" | "push" | "apple">;

function blame(problem: string): (error: NodeJS.ErrnoException) => never {
  return ({ cause, message, code }) => {
    throw new SettingsProblem(
      `${problem}: ${cause instanceof Error ? cause.message : message || code}`,
    );
  };
}

async function prepareFolder(path: string): Promise<void> {
  await mkdir(path, { recursive: true, mode: 0o700 });
  await access(path, constants.R_OK | constants.W_OK);
}

/** Migrates, then serves requests, sockets and timed work with the services it is handed. */
export async function startServer(
  place: Place,
  services: Services,
  extraRoutes: Route[] = [],
): Promise<Listening> {
  const { databaseUrl, mediaDir, allowedOrigins, trustedProxies } = place;
  await prepareFolder(mediaDir).catch(blame("MEDIA_DIR can’t be written to"));
  await migrateDatabase(databaseUrl, place.migrations).catch(
    blame("The database at DATABASE_URL can’t be reached or migrated"),
  );

  const watchdog = startWatchdog(databaseUrl, services.log);
  const database = openDatabase(databaseUrl, place.poolSize, watchdog.connector);
  const events = createPostgresEvents(database.client, services.log);
  const deps: Dependencies = {
    ...database,
    ...services,
    events,
    media: createMediaFolder(mediaDir),
    sendLimit: createSendLimit(),
    allowedOrigins,
    trustedProxies,
  };
  const app = createApp(deps);
  mountRoutes(app, deps, extraRoutes);

  const stopJobs = await startJobs(deps, databaseUrl, watchdog.newSocket);
  async function letGo(): Promise<void> {
    await stopJobs();
    await events.flush();
    await database.closeDatabase();
    await watchdog.stop();
  }

  const listening = await listen(deps, app, place).catch(async (error: Error) => {
    await letGo();
    return blame("HOST and PORT can’t be listened on")(error);
  });
  return { port: listening.port, stop: () => listening.stop().then(letGo) };
}
