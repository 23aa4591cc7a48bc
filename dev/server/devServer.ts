import type { Listening } from "@windowsill/backend/listen";
import { SettingsProblem } from "@windowsill/backend/settings";
import { startServer } from "@windowsill/backend/start";
import { pino } from "pino";
import { SetupProblem } from "./database";
import { createLocalApple } from "./localApple";
import { createLocalPush } from "./localPush";
import { createMailbox } from "./mailbox";
import { devRoutes } from "./routes";
import { sampleRoute } from "./sample/route";
import { createSettableClock, type SettableClock } from "./settableClock";

export interface DevSettings {
  host: string;
  port: number;
  databaseUrl: string;
  mediaDir: string;
  allowedOrigins: string[];
}

/** The real server, handed a local mailbox, push, Apple and a settable clock, with `/dev` routes. */
export function startDevServer(
  settings: DevSettings,
  clock: SettableClock = createSettableClock(),
): Promise<Listening> {
  const standIns = {
    clock,
    mail: createMailbox(),
    push: createLocalPush(),
    apple: createLocalApple(clock),
  };
  return startServer(
    { ...settings, poolSize: 10, trustedProxies: [] },
    { ...standIns, log: pino({ level: "warn" }) },
    [...devRoutes(standIns), sampleRoute],
  ).catch((error: unknown) => {
    throw error instanceof SettingsProblem ? new SetupProblem(error.message) : error;
  });
}
