import { test as base, expect } from "@playwright/test";
import postgres from "postgres";
import { startApiServer } from "./apiServer";
import { createPhone } from "./phone";
import { serverControls } from "./serverControls";
import { serveWebBuild } from "./webServer";

/** Every test starts at this instant, on a day of picks. */
const MONDAY_NOON = "2027-03-01T12:00:00Z";

export { expect };

export const test = base.extend({
  stack: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from it.
    async ({}, use) => {
      const web = await serveWebBuild(process.env.WEB_ROOT);
      const api = await startApiServer(web.url);
      const sql = postgres(api.databaseUrl, { max: 1 });
      await use({ appUrl: web.url, apiUrl: api.url, sql });
      await sql.end();
      await api.stop();
      web.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  async server({ stack }, use) {
    const server = serverControls(stack.apiUrl);
    await server.setClock(MONDAY_NOON);
    await use({ ...server, sql: stack.sql });
  },

  /** Opens the app on a new phone: signed out, or signed in as `person`. */
  async openPhone({ browser, stack, server }, use) {
    const phones = [];
    const uncaught = [];
    await use(async ({ person, path = "/", ...contextOptions } = {}) => {
      const phone = await createPhone({
        browser,
        appUrl: stack.appUrl,
        apiUrl: server.url,
        token: person?.token,
        contextOptions,
      });
      phones.push(phone);
      phone.context.on("weberror", (event) => uncaught.push(event.error()));
      if (path) await phone.page.goto(path);
      return { ...person, ...phone };
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(
      uncaught.map((error) => error.stack || error.message),
      "uncaught page errors",
    ).toEqual([]);
  },

  /** Noor and Sam, just paired, each on Home on their own phone. */
  async couple({ server, openPhone }, use) {
    const pair = await server.pair();
    const [noor, sam] = await Promise.all(
      [pair.noor, pair.sam].map((person) => openPhone({ person })),
    );
    await use({ ...pair, noor, sam });
  },
});
