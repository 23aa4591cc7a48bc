import { fileURLToPath } from "node:url";
import { createDatabaseIfMissing, databaseUrl, SetupProblem } from "./database";
import { startDevServer } from "./devServer";

const { HOST: host = "127.0.0.1", PORT = "8787", MEDIA_DIR, ALLOWED_ORIGINS } = process.env;

try {
  await createDatabaseIfMissing();
  const { port } = await startDevServer({
    host,
    port: Number(PORT),
    databaseUrl,
    mediaDir: MEDIA_DIR ?? fileURLToPath(new URL("../../.data/media", import.meta.url)),
    allowedOrigins: ALLOWED_ORIGINS?.split(",") ?? [],
  });
  console.log(`The API is at http://${host}:${port}`);
} catch (error) {
  if (!(error instanceof SetupProblem)) throw error;
  console.error(error.message);
  process.exit(1);
}
