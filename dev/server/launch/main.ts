import { type ChildProcess, spawn } from "node:child_process";
import { fileURLToPath } from "node:url";
import { announcement } from "../announcement";
import { createDatabaseIfMissing, exitOnSetupProblem } from "../database";
import { startExpo } from "../expo";
import { openRelay } from "../relay";
import { addresses, checkAddresses, LOOPBACK } from "./addresses";
import { servePage } from "./page";

const { page, api, app, secondApp } = addresses;
const onNetwork = api.host !== LOOPBACK;

function pathOf(specifier: string): string {
  return fileURLToPath(import.meta.resolve(specifier));
}

/** Resolves when the server says it is ready. Neither it nor this process outlives the other. */
async function supervise(server: ChildProcess, readyWords: string): Promise<void> {
  process.once("exit", () => server.kill());
  await announcement(server, readyWords);
  server.once("close", (code) => process.exit(code));
}

function startApi(): ChildProcess {
  const args = [pathOf("tsx/cli"), "watch", "--clear-screen=false", pathOf("../main.ts")];
  return spawn(process.execPath, args, {
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      HOST: api.host,
      PORT: String(api.port),
      ALLOWED_ORIGINS: [page.url, app.url, secondApp.url].join(),
      CLOCK_FILE: ".data/clock",
    },
  });
}

function startApp(): ChildProcess {
  const reach = onNetwork ? "--lan" : "--localhost";
  return startExpo("dev", ["start", "--dev-client", reach, "--port", String(app.port)], {
    WINDOWSILL_API_URL: api.url,
    REACT_NATIVE_PACKAGER_HOSTNAME: api.host,
  });
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit());

await checkAddresses().then(createDatabaseIfMissing).catch(exitOnSetupProblem);
await Promise.all([
  supervise(startApi(), "The API is at"),
  supervise(startApp(), "Logs for your project"),
  openRelay(app.url, secondApp.port),
  servePage(),
]);

console.log(`Windowsill is at ${page.url} (Ctrl-C stops it)`);
if (onNetwork) console.log(`A phone's development build can open http://${api.host}:${app.port}`);
