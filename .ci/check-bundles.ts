// Builds all that ships, and checks what went into it and what it weighs.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { type TestContext, test } from "node:test";
import { gzipSync } from "node:zlib";
import { exportApp } from "../dev/server/expo";

const WEB_BUDGET_KB = 750;
const HERMES_BUDGET_KB = 5000;
const NOT_FOR_RELEASE = /^\/?(dev|test|bench)\/|\.test\.tsx?$/;

// Hermes publishes no compiler for Linux on Arm.
const hasHermes = !(process.platform === "linux" && process.arch === "arm64");

const scratch = mkdtempSync(path.join(tmpdir(), "windowsill-bundles-"));
const output = path.join(scratch, "export");
process.on("exit", () => rmSync(scratch, { recursive: true }));

const flags = ["--source-maps", "--output-dir", output, ...(hasHermes ? [] : ["--no-bytecode"])];
const env = { WINDOWSILL_API_URL: "https://windowsill.example" };
await exportApp("apps/windowsill", flags, env);
execFileSync("npm", ["run", "--silent", "build"], { stdio: "inherit" });

function bundlesFor(platform: string): string[] {
  const folder = path.join(output, "_expo/static/js", platform);
  const names = readdirSync(folder).filter((name) => !name.endsWith(".map"));
  return names.map((name) => path.join(folder, name));
}

function sourcesOf(bundle: string): string[] {
  return (JSON.parse(readFileSync(`${bundle}.map`, "utf8")) as { sources: string[] }).sources;
}

function assertOnlyReleaseCode(sources: string[], entry: string): void {
  assert.ok(sources.includes(entry), `${entry} is not among the bundle's sources`);
  assert.deepEqual(
    sources.filter((source) => NOT_FOR_RELEASE.test(source)),
    [],
  );
}

function assertWithin(t: TestContext, files: Buffer[], budgetKb: number): void {
  const kb = Math.ceil(Buffer.concat(files).length / 1000);
  t.diagnostic(`${kb} kB of ${budgetKb}`);
  assert.ok(kb <= budgetKb, `${kb} kB is ${kb - budgetKb} kB over the budget`);
}

test("The server build holds nothing from dev/ or test/", () => {
  const code = readFileSync(new URL("../apps/backend/dist/server.js", import.meta.url), "utf8");
  // esbuild heads each module with its path.
  const sources = code.match(/(?<=^\/\/ )\S+$/gm) ?? [];
  assertOnlyReleaseCode(sources, "apps/backend/src/server.ts");
});

for (const platform of ["web", "ios", "android"]) {
  test(`The ${platform} bundle holds nothing from dev/ or test/`, () => {
    assertOnlyReleaseCode(bundlesFor(platform).flatMap(sourcesOf), "/apps/windowsill/index.tsx");
  });
}

test("The web JavaScript, gzipped, is within its budget", (t) => {
  const gzipped = bundlesFor("web").map((bundle) => gzipSync(readFileSync(bundle)));
  assertWithin(t, gzipped, WEB_BUDGET_KB);
});

for (const platform of ["ios", "android"]) {
  test(`The ${platform} Hermes bundle is within its budget`, { skip: !hasHermes }, (t) => {
    const bytecode = bundlesFor(platform).map((bundle) => readFileSync(bundle));
    assertWithin(t, bytecode, HERMES_BUDGET_KB);
  });
}
