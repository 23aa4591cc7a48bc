import { accountApi } from "@windowsill/shared/account";
import { expect, test } from "vitest";
import { startTestServer } from "../support/server";

const server = await startTestServer();

async function start(displayName = "Ana") {
  const person = await server.person();
  const { status, data } = await person.post("/couples", { displayName, timezone: "UTC" });
  expect(status).toBe(201);
  return { person, ...data };
}

const join = (person, code) =>
  person.post("/couples/join", { code, displayName: "Ben", timezone: "Asia/Kolkata" });
const joinAsStranger = async (code) => join(await server.person(), code);

test("a code, however it is typed, pairs two people and tells the one who waits", async () => {
  const { person: ana, id, inviteCode } = await start();
  expect(inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  const waiting = accountApi.me.response.parse((await ana.get("/me")).data);
  expect(waiting).toMatchObject({ coupleId: id, invite: { inviteCode } });
  expect((await ana.get("/home")).data.code).toBe("no_world");

  const ben = await server.person();
  const typed = ` ${inviteCode.slice(0, 3)}-${inviteCode.slice(3)}\n`.toLowerCase();
  expect((await join(ben, typed)).data).toEqual({ id });

  expect(server.eventsFor(ana)).toEqual([{ type: "partner_joined", coupleId: id }]);
  expect((await ana.home()).partner).toEqual({ name: "Ben", timezone: "Asia/Kolkata" });
  expect((await ben.home()).ritual.id).toBe((await ana.home()).ritual.id);
  expect((await ana.get("/me")).data.invite).toBeNull();
});

test("an active couple's code is refused as full, even after seven days", async () => {
  const { code } = await server.couple();
  server.advance({ days: 8 });
  const { status, data } = await joinAsStranger(code);
  expect([status, data.message]).toEqual([409, "This world already has two people"]);
});

test("an unused code expires after seven days, and a new one replaces it", async () => {
  const { person, inviteCode } = await start();
  server.advance({ days: 7 });
  expect((await person.get("/me")).data.invite.expired).toBe(true);
  const expired = await joinAsStranger(inviteCode);
  expect([expired.status, expired.data.message]).toEqual([410, "Code expired"]);

  const renewed = (await person.post("/couples/code")).data;
  const replaced = await joinAsStranger(inviteCode);
  expect([replaced.status, replaced.data.message]).toEqual([404, "Code not found"]);
  expect((await joinAsStranger(renewed.inviteCode)).status).toBe(200);
  expect((await person.get("/rituals")).data.rituals).toMatchObject([{ day: "2027-03-08" }]);
});

test("your own code has its own message", async () => {
  const { person, inviteCode } = await start();
  expect((await join(person, inviteCode)).data.code).toBe("own_code");
});

test("someone who is paired can neither start nor join another world", async () => {
  const { ana } = await server.couple();
  const { inviteCode } = await start();
  expect((await join(ana, inviteCode)).data.code).toBe("already_paired");
  expect((await ana.post("/couples", { displayName: "A", timezone: "UTC" })).status).toBe(409);
  expect((await ana.post("/couples/code")).status).toBe(409);
});

test("joining discards the joiner's own empty world", async () => {
  const [ana, ben] = [await start(), await start("Ben")];
  await join(ben.person, ana.inviteCode);
  expect((await ben.person.get("/me")).data).toMatchObject({ coupleId: ana.id, pastWorlds: [] });
  expect((await joinAsStranger(ben.inviteCode)).status).toBe(404);
});

test("two people racing for one code give one member", async () => {
  for (let round = 0; round < 10; round++) {
    const { id, inviteCode } = await start();
    const racers = [await server.person(), await server.person()];
    const replies = await Promise.all(racers.map((racer) => join(racer, inviteCode)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await server.sql`select from members where couple_id = ${id}`).toHaveLength(2);
  }
});

test("two people joining each other at the same instant make one couple", async () => {
  for (let round = 0; round < 10; round++) {
    const [ana, ben] = [await start(), await start("Ben")];
    const replies = await Promise.all([
      join(ana.person, ben.inviteCode),
      join(ben.person, ana.inviteCode),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    const [left] = await server.sql`select id from couples where id in (${ana.id}, ${ben.id})`;
    expect((await ana.person.home()).coupleId).toBe(left.id);
    expect((await ben.person.home()).coupleId).toBe(left.id);
  }
});
