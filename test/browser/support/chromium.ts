import { existsSync } from "node:fs";
import path from "node:path";
import { SetupProblem } from "../../../dev/server/database";

const COMMANDS = ["chromium", "chromium-browser", "google-chrome"];
const ON_MACOS = [
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

export function findChromium() {
  const { CHROMIUM_PATH: chosen, PATH = "" } = process.env;
  const folders = PATH.split(path.delimiter);
  const onPath = COMMANDS.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const found = (chosen ? [chosen] : [...onPath, ...ON_MACOS]).find(existsSync);
  if (found) return found;
  throw new SetupProblem(
    `The browser tests need Chromium, and there is none ${chosen ? `at ${chosen}` : "on PATH"}.\nInstall it, or set CHROMIUM_PATH to a Chromium or Chrome executable.`,
  );
}
