import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createDatabase, dropDatabase } from "../../../dev/server/database";
import { exportApp } from "../../../dev/server/expo";
import { findChromium } from "./chromium";

async function checkPostgres() {
  const name = `windowsill_check_${randomUUID().slice(0, 8)}`;
  await createDatabase(name);
  await dropDatabase(name);
}

/** Exports the dev entry's web build. With WEB_BUILD set, it is kept in that folder and reused. */
export default async function prepareRun() {
  process.env.CHROMIUM_PATH = findChromium();
  await checkPostgres();

  const kept = process.env.WEB_BUILD;
  const folder = kept || (await mkdtemp(path.join(tmpdir(), "windowsill-build-")));
  const build = path.resolve(folder, "web");
  if (!existsSync(path.join(build, "index.html"))) {
    await exportApp("dev", ["--platform", "web", "--no-minify", "--output-dir", build]);
  }
  process.env.WEB_ROOT = build;
  if (!kept) return () => rm(folder, { recursive: true });
}
