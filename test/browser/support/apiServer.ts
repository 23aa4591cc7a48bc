import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { announcement } from "../../../dev/server/announcement";
import { createDatabase, dropDatabase, urlOfDatabase } from "../../../dev/server/database";

const DEV_ENTRY = fileURLToPath(new URL("../../../dev/server/main.ts", import.meta.url));

/** The dev entry point on a free port, with a database, media folder and clock of its own. */
export async function startApiServer(allowedOrigin: string) {
  const name = `windowsill_browser_${randomUUID().slice(0, 8)}`;
  const databaseUrl = urlOfDatabase(name);
  const mediaDir = await mkdtemp(path.join(tmpdir(), "windowsill-media-"));
  await createDatabase(name);
  const server = spawn(process.execPath, ["--import", "tsx", DEV_ENTRY], {
    env: {
      ...process.env,
      HOST: "127.0.0.1",
      PORT: "0",
      DATABASE_URL: databaseUrl,
      MEDIA_DIR: mediaDir,
      ALLOWED_ORIGINS: allowedOrigin,
    },
  });
  const exited = once(server, "exit");

  async function stop() {
    server.kill("SIGKILL");
    await exited;
    await Promise.all([dropDatabase(name), rm(mediaDir, { recursive: true })]);
  }

  try {
    return { url: await announcement(server, "The API is at"), databaseUrl, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
