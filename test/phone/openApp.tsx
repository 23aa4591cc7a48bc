import path from "node:path";
import { renderRouter } from "expo-router/testing-library";
import { tokenVault } from "../../apps/windowsill/src/adapters/tokenVault";
import { AppProviders } from "../../apps/windowsill/src/shell/AppProviders";
import { sampleHome, sampleMe } from "../support/sampleReplies";
import { apiUrl, serve } from "./cannedServer";

/** Starts the whole app at a route, by default signed in as Ana, who is paired with Ben. */
export async function openApp(initialUrl, { replies = {}, services = {}, signedIn = true } = {}) {
  serve({ "GET /me": sampleMe(), "GET /home": sampleHome(), ...replies });
  if (signedIn) await tokenVault.write("session-token");
  const allServices = { apiUrl, ...services };
  renderRouter(path.join(__dirname, "../../apps/windowsill/app"), {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={allServices}>{children}</AppProviders>,
  });
}
