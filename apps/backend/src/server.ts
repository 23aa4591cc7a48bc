import { existsSync } from "node:fs";
import type { Logger } from "pino";
import { createAppleId } from "./adapters/appleId";
import { createSmtpMail } from "./adapters/smtpMail";
import { createStdoutLog } from "./adapters/stdoutLog";
import { describeFailure } from "./lib/failures";
import type { Listening } from "./listen";
import { readSettings, SettingsProblem } from "./settings";
import { startServer } from "./start";

// Under the 30 seconds that most supervisors allow before they kill.
const SHUTDOWN_MS = 25_000;
// The build puts the migrations beside this file.
const MIGRATIONS = new URL("drizzle", import.meta.url);

function stopSignal(): Promise<unknown> {
  // The listeners stay, since npm passes on a signal that the terminal has already sent.
  return new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
}

async function shutDown(server: Listening, log: Logger): Promise<never> {
  log.info("stopping");
  setTimeout(() => {
    log.error("stopped with work unfinished");
    process.exit(1);
  }, SHUTDOWN_MS);
  await server.stop();
  log.info("stopped");
  process.exit(0);
}

async function serve(): Promise<void> {
  if (existsSync(".env")) process.loadEnvFile();
  const settings = readSettings(process.env);
  const log = createStdoutLog(settings.logLevel);
  // Node would print the whole error, which can hold what someone wrote.
  process.on("uncaughtException", (error) => {
    log.fatal(describeFailure(error), "crashed");
    process.exit(1);
  });

  const clock = { now: () => new Date() };
  const services = {
    clock,
    log,
    mail: createSmtpMail(settings.smtpUrl, settings.mailFrom),
    apple: settings.apple && createAppleId(settings.apple, clock),
  };
  const server = await startServer({ ...settings, migrations: MIGRATIONS }, services);
  log.info({ host: settings.host, port: server.port }, "listening");
  log.flush();
  await stopSignal();
  await shutDown(server, log);
}

await serve().catch((error: unknown) => {
  if (!(error instanceof SettingsProblem)) throw error;
  console.error(error.message);
  process.exit(1);
});
