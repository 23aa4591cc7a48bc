import type { Socket } from "node:net";
import { Logger, parseCronItems, run, type Task } from "graphile-worker";
import pg from "pg";
import type { Dependencies } from "../dependencies";
import { describeFailure } from "../lib/failures";
import { type Sweep, timetable } from "./timetable";

// Two long sweeps still leave a worker for those that run every minute.
const WORKERS = 3;
const logLevels = { error: "error", warning: "warn", info: "debug", debug: "trace" } as const;

// Left alone, the runner shuts down for good when a worker gives up during a long outage.
const replaceLostWorkers: GraphileConfig.Plugin = {
  name: "ReplaceLostWorkers",
  worker: {
    middleware: { poolWorkerPrematureExit: (_next, event) => event.replaceWithNewWorker() },
  },
};

// An error that reached the runner would be logged and stored whole, with its query's values.
function toTask(deps: Dependencies, job: string, sweep: Sweep): Task {
  return async (_payload, { abortSignal }) => {
    const started = performance.now();
    await sweep.run(deps, abortSignal).then(
      () => deps.log.info({ job, ms: Math.round(performance.now() - started) }),
      (error: unknown) => deps.log.error({ job, ...describeFailure(error) }, "job failed"),
    );
  };
}

/** Runs the timetable, each turn on one process of all. Resolves to the function that stops it. */
export async function startJobs(
  deps: Dependencies,
  databaseUrl: string,
  newSocket?: () => Socket,
): Promise<() => Promise<void>> {
  const { log } = deps;
  const onError = (error: Error): void => log.warn(describeFailure(error), "job connection lost");
  const pgPool = new pg.Pool({
    connectionString: databaseUrl,
    max: WORKERS,
    connectionTimeoutMillis: 5000,
    stream: newSocket,
  });
  pgPool.on("error", onError).on("connect", (connection) => connection.on("error", onError));

  const sweeps = Object.entries(timetable);
  const runner = await run({
    pgPool,
    concurrency: WORKERS,
    pollInterval: 10_000,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    preset: { plugins: [replaceLostWorkers] },
    logger: new Logger(() => (level, message) => log[logLevels[level]]({ job: "runner" }, message)),
    taskList: Object.fromEntries(sweeps.map(([job, sweep]) => [job, toTask(deps, job, sweep)])),
    parsedCronItems: parseCronItems(sweeps.map(([task, { cron }]) => ({ task, match: cron }))),
  });
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}
