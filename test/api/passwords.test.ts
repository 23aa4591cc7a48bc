import { expect, test } from "vitest";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const PASSWORD = "crème brûlée for two";
const signIn = ({ email }, password) => server.client().post("/auth/password", { email, password });

async function personWithPassword() {
  const person = await server.person();
  expect((await person.put("/me/password", { password: PASSWORD })).status).toBe(204);
  return person;
}

test("a password is kept as an argon2id hash and works from any keyboard", async () => {
  const ana = await personWithPassword();
  const [row] = await server.sql`select password_hash from users where id = ${ana.id}`;
  expect(row.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  const { data } = await signIn(ana, PASSWORD.normalize("NFD"));
  const me = await server.client(data.token).get("/me");
  expect(me.data).toMatchObject({ id: ana.id, hasPassword: true });
});

test("a new password replaces the old, unless it is too short", async () => {
  const ana = await personWithPassword();
  const short = await ana.put("/me/password", { password: "short" });
  expect(short.data.message).toBe("A password needs at least 8 characters.");
  await ana.put("/me/password", { password: "a different one" });
  expect((await signIn(ana, PASSWORD)).status).toBe(401);
  expect((await signIn(ana, "a different one")).status).toBe(200);
});

test("a wrong password, no password and no account get the same answer", async () => {
  const people = [await personWithPassword(), await server.person(), { email: "who@example.com" }];
  const [wrong, ...others] = await Promise.all(people.map((person) => signIn(person, "a guess")));
  expect(wrong.status).toBe(401);
  for (const { status, data } of others) expect([status, data]).toEqual([401, wrong.data]);
});

test("ten wrong passwords close that way in for a quarter of an hour", async () => {
  const ana = await personWithPassword();
  const replies = await Promise.all(
    Array.from({ length: 14 }, (_, n) => signIn(ana, `guess ${n}`)),
  );
  expect(replies.filter(({ status }) => status === 401)).toHaveLength(10);
  expect((await signIn(ana, PASSWORD)).status).toBe(429);
  server.advance({ minutes: 15 });
  expect((await signIn(ana, PASSWORD)).status).toBe(200);
});
