import { execFileSync } from "node:child_process";
import { cp, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";
import workspace from "../../../package.json";

const backend = join(import.meta.dirname, "..");
const root = join(backend, "../..");
const [givenFolder] = process.argv.slice(2);
const output = givenFolder ?? join(backend, "dist");
const nativePackages = ["sharp", "@node-rs/argon2"];

/** Native code can't be bundled, so those packages are copied with all that they depend on. */
async function copyNativePackages(): Promise<void> {
  const selector = nativePackages.map((name) => `[name="${name}"], [name="${name}"] *`).join(", ");
  const found = execFileSync("npm", ["query", selector], { cwd: root, encoding: "utf8" });
  for (const { location } of JSON.parse(found) as { location: string }[]) {
    const place = location.slice(location.indexOf("node_modules"));
    await cp(join(root, location), join(output, place), { recursive: true });
  }
}

if (!givenFolder) await rm(output, { recursive: true, force: true });
await build({
  entryPoints: [join(backend, "src/server.ts")],
  outdir: output,
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  // graphile-worker loads TypeScript only to read a config file, and it is given none.
  external: [...nativePackages, "typescript"],
  // Bundled CommonJS packages still call require() for Node's own modules.
  banner: {
    js: 'const require = process.getBuiltinModule("module").createRequire(import.meta.url);',
  },
});
await copyNativePackages();
await cp(join(backend, "drizzle"), join(output, "drizzle"), { recursive: true });

const { version, type, engines } = workspace;
const manifest = {
  name: "windowsill-server",
  private: true,
  version,
  type,
  engines,
  scripts: { start: "node server.js" },
};
await writeFile(join(output, "package.json"), `${JSON.stringify(manifest, null, 2)}\n`);
console.log(`The server is built in ${output}`);
