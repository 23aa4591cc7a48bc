import { randomUUID } from "node:crypto";
import { decodeJwt, SignJWT, UnsecuredJWT } from "jose";
import { beforeEach, expect, test } from "vitest";
import { createLocalApple } from "../../dev/server/localApple";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const [apple, impostor] = [createLocalApple(server.clock), createLocalApple(server.clock)];
const { post } = server.client();

beforeEach(() => {
  server.deps.apple = apple;
  apple.outages.clear();
});

async function credential(claims = {}, { from = apple, algorithm } = {}) {
  const { nonce } = (await post("/auth/apple/nonce")).data;
  return from.authorise({ email: `${randomUUID()}@example.com`, nonce, ...claims }, algorithm);
}

async function accountFrom(body) {
  const { status, data } = await post("/auth/apple", body);
  expect(status).toBe(200);
  return (await server.client(data.token).get("/me")).data;
}

const goodClaims = async () => decodeJwt((await credential()).identityToken);
const refreshTokenOf = async ({ id }) =>
  (await server.sql`select apple_refresh_token from users where id = ${id}`.values())[0][0];

test("an Apple ID keeps its account when its address changes", async () => {
  const first = await accountFrom(await credential({ sub: "001", email: "Cy@Example.com" }));
  const again = await accountFrom(await credential({ sub: "001", email: "new@example.com" }));
  expect(again).toMatchObject({ id: first.id, email: "cy@example.com" });
});

test("two first sign-ins at once make one account", async () => {
  const claims = { sub: "002", email_verified: false };
  const both = [await credential(claims), await credential(claims)];
  const [one, other] = await Promise.all(both.map(accountFrom));
  expect(one.id).toBe(other.id);
});

test.each([
  [true, true],
  ["true", true],
  [false, false],
  ["false", false],
  [undefined, false],
])("email_verified %j joins the address's account: %s", async (email_verified, joins) => {
  const { id, email } = await server.person();
  const account = await accountFrom(await credential({ email, email_verified }));
  expect([account.id === id, account.email]).toEqual([joins, joins ? email : null]);
});

test("a second Apple ID with the same address doesn't take the account over", async () => {
  const first = await accountFrom(await credential());
  const second = await accountFrom(await credential({ sub: "003", email: first.email }));
  expect(second.id).not.toBe(first.id);
});

test.each(
  Object.entries({
    "a wrong signature": () => credential({}, { from: impostor }),
    "another algorithm": () => credential({}, { algorithm: "PS256" }),
    "a shared-secret signature": async () => ({
      identityToken: await new SignJWT(await goodClaims())
        .setProtectedHeader({ alg: "HS256", kid: "local" })
        .sign(new Uint8Array(32)),
    }),
    "no signature": async () => ({ identityToken: new UnsecuredJWT(await goodClaims()).encode() }),
    "a wrong issuer": () => credential({ iss: "https://apple.example" }),
    "no issuer": () => credential({ iss: undefined }),
    "a wrong audience": () => credential({ aud: "com.example.other" }),
    "no audience": () => credential({ aud: undefined }),
    "a nonce that we never gave": () => credential({ nonce: "made up" }),
    "no nonce": () => credential({ nonce: undefined }),
    "a past expiry": () => credential({ exp: Math.floor(+server.clock.now() / 1000) - 1 }),
    "no expiry": () => credential({ exp: undefined }),
    "no subject": () => credential({ sub: undefined }),
    "no shape at all": () => ({ identityToken: "not a token" }),
  }),
)("a token with %s is refused", async (_, make) => {
  const { status, data } = await post("/auth/apple", await make());
  expect([status, data.code]).toEqual([401, "wrong_credentials"]);
});

test("a nonce works once, within ten minutes", async () => {
  const used = await credential();
  await accountFrom(used);
  expect((await post("/auth/apple", used)).status).toBe(401);

  const late = await credential({ exp: 2 ** 32 });
  server.advance({ minutes: 10 });
  expect((await post("/auth/apple", late)).status).toBe(401);
});

test("the authorisation code becomes a refresh token that can be revoked", async () => {
  const refreshToken = await refreshTokenOf(await accountFrom(await credential()));
  expect(apple.grants.has(refreshToken)).toBe(true);
  await apple.revoke(refreshToken);
  expect(apple.grants.has(refreshToken)).toBe(false);
});

test("someone else's authorisation code is not kept", async () => {
  const { authorizationCode } = await credential();
  const account = await accountFrom({ ...(await credential()), authorizationCode });
  expect(await refreshTokenOf(account)).toBeNull();
});

test("sign-in succeeds while Apple's token endpoint is down", async () => {
  apple.outages.add("/auth/token");
  expect(await refreshTokenOf(await accountFrom(await credential()))).toBeNull();
});

test("without Apple's keys, or with Apple not set up, people are pointed to email", async () => {
  const body = await credential();
  impostor.outages.add("/auth/keys");
  for (const unusable of [impostor, undefined]) {
    server.deps.apple = unusable;
    const { status, data } = await post("/auth/apple", body);
    expect([status, data.message]).toEqual([503, expect.stringContaining("use your email")]);
  }
});
