import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
const WITHOUT_INTERNET = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

type Project = "dev" | "apps/windowsill" | "bench/screens/empty";

/** Starts an Expo command in one of the Expo projects. Its output is the caller's to read. */
export function startExpo(project: Project, args: string[], env = {}): ChildProcess {
  return fork(EXPO_CLI, [...args, "--max-workers", "2"], {
    cwd: fileURLToPath(new URL(`../../${project}`, import.meta.url)),
    env: { ...process.env, ...WITHOUT_INTERNET, ...env },
    execArgv: [],
    silent: true,
  });
}

/** Runs `expo export` quietly. If it fails, the error holds all that it printed. */
export async function exportApp(project: Project, args: string[], env = {}): Promise<void> {
  const expo = startExpo(project, ["export", ...args], env);
  let output = "";
  for (const stream of [expo.stdout, expo.stderr]) stream?.on("data", (text) => (output += text));
  const [code] = await once(expo, "close");
  if (code !== 0) throw new Error(`The export of ${project} failed:\n${output}`);
}
