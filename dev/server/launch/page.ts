import { fileURLToPath } from "node:url";
import { context, stop } from "esbuild";
import { addresses } from "./addresses";

/** Serves the page with the two phones. */
export async function servePage(): Promise<void> {
  const { page, api, app, secondApp } = addresses;
  const build = await context({
    absWorkingDir: fileURLToPath(new URL("../../page", import.meta.url)),
    entryPoints: ["index.html", "main.ts", "look.css"],
    loader: { ".html": "copy", ".ttf": "file" },
    define: { URLS: JSON.stringify({ api: api.url, phones: [app.url, secondApp.url] }) },
    bundle: true,
    format: "esm",
    outdir: "dist",
    write: false,
  });
  // esbuild serves from a process of its own, which would go on holding the port.
  process.once("exit", stop);
  await build.serve({ host: page.host, port: page.port });
}
