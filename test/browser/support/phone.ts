import { openRelay } from "../../../dev/server/relay";

/** A browser context with its own storage and its own line to the API. */
export async function createPhone({ browser, appUrl, apiUrl, token, contextOptions }) {
  const line = await openRelay(apiUrl);
  const localStorage = [{ name: "windowsill.dev.apiUrl", value: line.url }];
  if (token) localStorage.push({ name: "windowsill.token", value: token });
  const context = await browser.newContext({
    baseURL: appUrl,
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
    ...contextOptions,
  });
  const appFiles = `${appUrl}/**`;

  return {
    context,
    page: await context.newPage(),
    /** Airplane mode. The app's own files still load, as an installed app's would. */
    async goOffline() {
      await context.route(appFiles, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      // Chromium takes a page that it was handed in this way for one from the internet.
      await context.grantPermissions(["local-network-access"]);
      await context.setOffline(true);
      line.cut();
    },
    /** The server can't be reached, though the phone believes that it is online. */
    loseServer: line.cut,
    async goOnline() {
      line.mend();
      await context.setOffline(false);
    },
    async close() {
      await context.unrouteAll({ behavior: "ignoreErrors" });
      await context.close();
      line.close();
    },
  };
}
