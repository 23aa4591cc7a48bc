import { accountApi } from "@windowsill/shared/account";
import { expect, test } from "vitest";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const statuses = (...devices) =>
  Promise.all(devices.map(async (device) => (await device.get("/me")).status));

test("a person's devices are listed, newest first", async () => {
  const phone = await server.person();
  const password = "a long password";
  await phone.put("/me/password", { password });
  server.advance({ days: 1 });
  await server
    .client()
    .post("/auth/password", { email: phone.email, password, deviceName: "iPad" });
  const { sessions } = accountApi.devices.response.parse((await phone.get("/sessions")).data);
  expect(sessions).toMatchObject([
    { deviceName: "iPad", current: false },
    { deviceName: null, current: true },
  ]);
});

test("signing out ends this device's token and no other", async () => {
  const phone = await server.person();
  const tablet = await server.person(phone.email);
  expect((await phone.delete("/session")).status).toBe(204);
  expect(await statuses(phone, tablet)).toEqual([401, 200]);
});

test("signing out elsewhere ends that person's other tokens", async () => {
  const [phone, stranger] = [await server.person(), await server.person()];
  const tablet = await server.person(phone.email);
  expect((await phone.delete("/sessions/others")).status).toBe(204);
  expect(await statuses(phone, tablet, stranger)).toEqual([200, 401, 200]);
});

test("a push token belongs to the last sign-in that registered it", async () => {
  const people = [await server.person(), await server.person(), await server.person()];
  const register = async (person) =>
    (await person.put("/session/push-token", { pushToken: "one phone" })).status;
  expect(await Promise.all(people.map(register))).toEqual([204, 204, 204]);
  for (const person of people) {
    await register(person);
    const holders = await server.sql`select user_id from sessions where push_token = 'one phone'`;
    expect([...holders]).toEqual([{ user_id: person.id }]);
  }
});
