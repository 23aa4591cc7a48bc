import { inspect } from "node:util";
import { notesApi } from "@windowsill/shared/notes";
import { expect, test } from "vitest";
import { createClient } from "./client";
import { isFinalRefusal } from "./failure";

const page = (status) => new Response("<html>A proxy</html>", { status });

test.each([
  ["no connection", () => Promise.reject(new TypeError("fetch failed")), "unreachable", false],
  ["a proxy's 502", () => page(502), "unreachable", false],
  ["a proxy's 401", () => page(401), "unreachable", false],
  ["a proxy's 413", () => page(413), "too_large", true],
  ["a captive portal's 200", () => page(200), "unavailable", false],
  [
    "a newer server's refusal",
    () => Response.json({ code: "new", message: "No." }, { status: 409 }),
    "new",
    true,
  ],
])("%s fails with nothing of the request", async (_, answer, code, final) => {
  const transport = { adapter: "fetch", env: { fetch: async () => answer() } };
  const client = createClient({
    apiUrl: "http://windowsill.test",
    token: "secret token",
    transport,
  });
  const body = { body: "secret words", openAt: "2030-02-14T08:00:00Z" };
  const failure = await client.call(notesApi.send, { body }).catch((error) => error);
  expect([failure.code, isFinalRefusal(failure)]).toEqual([code, final]);
  expect(inspect(failure, { depth: null, showHidden: true })).not.toContain("secret");
});
