import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { startTestServer } from "../support/server";

const randomInt = vi.hoisted(() => vi.fn());
vi.mock("node:crypto", async (original) => {
  const crypto = await original();
  return { ...crypto, randomInt: randomInt.mockImplementation(crypto.randomInt) };
});

const server = await startTestServer();
const newEmail = () => `${randomUUID()}@example.com`;
const askForCode = (email) => server.client().post("/auth/code", { email });
const verify = (email, code) => server.client().post("/auth/code/verify", { email, code });
const accountOf = async ({ data }) => (await server.client(data.token).get("/me")).data;
const otherThan = (code, by = 1) => `${(Number(code) + by) % 1_000_000}`.padStart(6, "0");

async function mailedCode(email) {
  expect((await askForCode(email)).status).toBe(204);
  return /\d{6}/.exec(server.deps.mail.read()[0].text)[0];
}

test("a code makes an account, and works once even if it is sent many times at once", async () => {
  const email = newEmail();
  const code = await mailedCode(email);
  const replies = await Promise.all([1, 2, 3].map(() => verify(email, code)));
  replies.sort((one, other) => one.status - other.status);
  expect(replies.map(({ status }) => status)).toEqual([200, 401, 401]);
  expect(await accountOf(replies[0])).toMatchObject({ email, coupleId: null, hasPassword: false });
});

test("an address is one account however it is typed, and a code keeps its zeros", async () => {
  const first = await verify("ana@example.com", await mailedCode(" Ana@Example.com "));
  randomInt.mockReturnValueOnce(4217);
  expect(await mailedCode("ana@example.com")).toBe("004217");
  const second = await verify(" Ana@Example.com ", "004 217");
  expect(second.data.token).not.toBe(first.data.token);
  const { id } = await accountOf(first);
  expect(await accountOf(second)).toMatchObject({ id, email: "ana@example.com" });
});

test("a code is good for its own address only", async () => {
  const code = await mailedCode(newEmail());
  expect((await verify(newEmail(), code)).data.code).toBe("wrong_credentials");
});

test("after a resend, each code works for its own ten minutes", async () => {
  const email = newEmail();
  const [first, second] = [await mailedCode(email), await mailedCode(email)];
  server.advance({ minutes: 8 });
  const third = await mailedCode(email);
  expect((await verify(email, first)).status).toBe(200);
  server.advance({ minutes: 2 });
  expect((await verify(email, second)).status).toBe(401);
  expect((await verify(email, third)).status).toBe(200);
});

test("the right code is taken after four wrong ones", async () => {
  const email = newEmail();
  const code = await mailedCode(email);
  for (const by of [1, 2, 3, 4]) await verify(email, otherThan(code, by));
  expect((await verify(email, code)).status).toBe(200);
});

test("of forty guesses at once five are judged, and a resend buys no more", async () => {
  const email = newEmail();
  const code = await mailedCode(email);
  const replies = await Promise.all(
    Array.from({ length: 40 }, (_, index) => verify(email, otherThan(code, index + 1))),
  );
  expect(replies.filter(({ status }) => status === 401)).toHaveLength(5);
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(35);

  server.advance({ minutes: 6 });
  expect((await verify(email, await mailedCode(email))).data).toEqual({
    code: "throttled",
    message: "That’s too many tries for now. Please try again in 4 minutes.",
  });
  server.advance({ minutes: 4 });
  expect((await verify(email, await mailedCode(email))).status).toBe(200);
});

test("patient guessing stops at thirty a day", async () => {
  const email = newEmail();
  for (let guess = 0; guess < 30; guess++) {
    expect((await verify(email, "123456")).status).toBe(401);
    server.advance({ minutes: 4 });
  }
  expect((await verify(email, "123456")).data.message).toContain("in 22 hours");
});

test("one address is mailed five codes in ten minutes", async () => {
  const email = newEmail();
  const replies = await Promise.all(Array.from({ length: 8 }, () => askForCode(email)));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(3);
  expect(server.deps.mail.read(email)).toHaveLength(5);
});

test("no code or token is stored or logged, nor the address of someone who never signs in", async () => {
  const [email, stranger] = [newEmail(), newEmail()];
  const { token } = (await verify(email, await mailedCode(email))).data;
  const code = await mailedCode(stranger);
  const tables = ["one_time_secrets", "throttles", "sessions", "users"];
  const rows = await Promise.all(tables.map((name) => server.sql`table ${server.sql(name)}`));
  const secrets = new RegExp(`\\b${code}\\b|${token}|${stranger}`);
  expect(JSON.stringify([rows, server.logs])).not.toMatch(secrets);
  expect(server.logs.join()).not.toContain(email);
});
