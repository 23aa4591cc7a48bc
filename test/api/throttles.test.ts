import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { createLocalApple } from "../../dev/server/localApple";
import { startTestServer } from "../support/server";

const PROXY = "192.0.2.7";
const server = await startTestServer({ trustedProxies: ["192.0.2.0/28"] });
server.deps.apple = createLocalApple(server.clock);

const join = (client, code = "ZZZZZZ", headers = {}) =>
  client.post("/couples/join", { code, displayName: "Ben", timezone: "UTC" }, { headers });
const newcomerAt = async (address) => server.client((await server.person()).token, address);

async function invite() {
  const ana = await server.person();
  return (await ana.post("/couples", { displayName: "Ana", timezone: "UTC" })).data.inviteCode;
}

/** Makes all the requests at once, and counts the replies by status. */
async function tally(times, request) {
  const replies = await Promise.all(Array.from({ length: times }, (_, index) => request(index)));
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

test("an account gets ten failed joins in a quarter of an hour, from any address", async () => {
  const [ben, code] = [await server.person(), await invite()];
  expect(await tally(15, () => join(server.client(ben.token)))).toEqual({ 404: 10, 429: 5 });
  expect((await join(ben, code)).status).toBe(429);
  server.advance({ minutes: 15 });
  expect((await join(ben, code)).status).toBe(200);
});

test("a clock that is set back doesn't lengthen the wait", async () => {
  const ben = await server.person();
  await tally(10, () => join(ben));
  server.advance({ days: -1 });
  expect((await join(ben)).status).toBe(404);
});

test("any number of people can join at once from one address", async () => {
  const joinOne = async () => join(await newcomerAt("198.51.100.1"), await invite());
  expect(await tally(65, joinOne)).toEqual({ 200: 65 });
});

test.each([
  {
    name: "ignoring what a stranger says was forwarded",
    same: (n) => [n % 2 ? "198.51.100.2" : "::ffff:198.51.100.2", `203.0.113.${n}`],
    other: ["198.51.100.3", "198.51.100.2"],
  },
  {
    name: "believing only the part that the named proxy added",
    same: (n) => [PROXY, `203.0.113.${n}, 198.51.100.4`],
    other: [PROXY, "198.51.100.4, 198.51.100.5"],
  },
  {
    name: "taking an IPv6 /64 as one",
    same: (n) => [`2001:db8:0:1::${n}`, ""],
    other: ["2001:db8:0:2::1", ""],
  },
])("an address gets sixty failed joins, $name", async ({ same, other }) => {
  const guess = async ([address, forwarded]) =>
    join(await newcomerAt(address), undefined, { "X-Forwarded-For": forwarded });
  expect(await tally(60, (n) => guess(same(n)))).toEqual({ 404: 60 });
  expect((await guess(same(60))).status).toBe(429);
  expect((await guess(other)).status).toBe(404);
});

test.each([
  ["/auth/code", 100, 204],
  ["/auth/code/verify", 200, 401],
  ["/auth/apple/nonce", 200, 200],
])("%s takes %i tries from one address", async (path, tries, status) => {
  const { post } = server.client();
  const request = () => post(path, { email: `${randomUUID()}@example.com`, code: "123456" });
  expect(await tally(tries, request)).toEqual({ [status]: tries });
  expect((await request()).status).toBe(429);
});

test("one person's sends stop at 600 a minute, while their reads and their partner go on", async () => {
  const { ana, ben } = await server.couple();
  const instant = new Date("2027-03-01T13:00:00Z");
  const clock = vi.spyOn(server.clock, "now").mockReturnValue(instant);
  const tap = async (person) => (await person.post("/plant/taps")).status;
  for (let sent = 0; sent < 599; sent++) server.deps.sendLimit.count(ana.id, instant);

  expect([await tap(ana), await tap(ana), await tap(ben)]).toEqual([200, 429, 200]);
  expect((await ana.get("/me")).status).toBe(200);
  clock.mockReturnValue(new Date("2027-03-01T13:01:00Z"));
  expect(await tap(ana)).toBe(200);
  clock.mockRestore();
});
