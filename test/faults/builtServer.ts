import { execFileSync } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

// The build is run from outside the checkout, where it can borrow nothing.
export default async function setup(project) {
  const folder = await mkdtemp(join(tmpdir(), "windowsill-build-"));
  execFileSync("npm", ["run", "build", "--", folder]);
  project.provide("builtServer", folder);
  return () => rm(folder, { recursive: true });
}
