import { fileURLToPath } from "node:url";
import { createDatabaseIfMissing, databaseUrl, exitOnSetupProblem } from "./database";
import { startDevServer } from "./devServer";
import { createKeptClock } from "./keptClock";

const { HOST, PORT, MEDIA_DIR, ALLOWED_ORIGINS, CLOCK_FILE } = process.env;

const settings = {
  host: HOST || "127.0.0.1",
  port: Number(PORT || 8787),
  databaseUrl,
  mediaDir: MEDIA_DIR || fileURLToPath(new URL("../../.data/media", import.meta.url)),
  allowedOrigins: ALLOWED_ORIGINS?.split(",") ?? [],
};
const clock = CLOCK_FILE ? createKeptClock(CLOCK_FILE) : undefined;

await createDatabaseIfMissing().catch(exitOnSetupProblem);
const { port } = await startDevServer(settings, clock).catch(exitOnSetupProblem);
console.log(`The API is at http://${settings.host}:${port}`);
