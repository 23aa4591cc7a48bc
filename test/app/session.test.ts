import { randomUUID } from "node:crypto";
import { homeApi } from "@windowsill/shared/home";
import { expect, onTestFinished, test, vi } from "vitest";
import { keyOf } from "../../apps/windowsill/src/api/reads";
import { createSession } from "../../apps/windowsill/src/state/session";
import { handWorkedWires, memoryImageFolder, memoryStorage } from "../support/memoryDevice";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const note = { body: { body: "Only for Ben", openAt: "2030-02-14T08:00:00Z" } };
const eventually = (check) => vi.waitFor(check, { timeout: 20_000, interval: 10 });

function phone({ stored = [], token = null, online = true, timeZone = "UTC" } = {}) {
  const storage = memoryStorage(Object.fromEntries(stored));
  const { wires, connect } = handWorkedWires();
  const fetch = (request) =>
    device.online ? server.fetch(request) : Promise.reject(new TypeError("offline"));
  const vault = {
    read: async () => (device.locked ? Promise.reject(new Error("locked")) : device.token),
    write: async (token) => void Object.assign(device, { token }),
    clear: () => vault.write(null),
  };
  const platform = {
    apiUrl: "http://windowsill.test",
    transport: { adapter: "fetch", env: { fetch } },
    connect,
    storage,
    openImageFolder: () => memoryImageFolder(),
    newKey: randomUUID,
    timeZone: () => timeZone,
    report() {},
  };
  const session = createSession(platform, vault);
  const device = {
    ...session,
    token,
    online,
    storage,
    wires,
    status: () => session.store.getState().status,
    account: () => session.store.getState().account,
    home: () => device.account().queries.getQueryData(keyOf(homeApi.read)),
    storedText: () => [...storage.items.values()].join(),
  };
  onTestFinished(() => device.account()?.close());
  return device;
}

/** Ana's phone, with Home saved, gone offline with a draft and a note in the outbox. */
async function phoneWithUnsentNote() {
  const couple = await server.couple();
  const device = phone();
  await device.signIn(couple.ana.token);
  await eventually(() => expect(device.storage.items.get("windowsill.cache")).toContain("streak"));
  device.online = false;
  await device.account().drafts.write("note", "Only for Ben, too");
  await device.account().outbox.send("note", note);
  await device.account().outbox.flush();
  return { ...couple, device };
}

test("a launch with no connection is signed in, with Home and the outbox as they were", async () => {
  const { device, ana } = await phoneWithUnsentNote();
  const later = phone({ stored: device.storage.items, token: ana.token, online: false });
  await later.resume();
  expect(later.home().partner.name).toBe("Ben");
  expect(later.account().outbox.store.getState().entries).toMatchObject([note]);
});

test("someone else's token opens nothing of the first person's", async () => {
  const { device } = await phoneWithUnsentNote();
  const cal = await server.person();
  const later = phone({ stored: device.storage.items, token: cal.token, online: false });
  await later.resume();
  expect(later.status()).toBe("stuck");
  later.online = true;
  await later.resume();
  const { userId, outbox, drafts } = later.account();
  expect([userId, later.home()]).toEqual([cal.id, undefined]);
  expect([outbox.store.getState().entries, drafts.store.getState()]).toEqual([[], {}]);
});

test("a vault that can't be read is no sign-out", async () => {
  const device = Object.assign(phone({ token: (await server.person()).token }), { locked: true });
  await device.resume();
  expect(device.status()).toBe("stuck");
  device.locked = false;
  await device.resume();
  expect(device.status()).toBe("signedIn");
});

test("a 401 clears what was read, and the outbox goes when the same person returns", async () => {
  const { device, ana, ben } = await phoneWithUnsentNote();
  await ana.delete("/session");
  device.online = true;
  await device.resume();
  await eventually(() => expect([device.status(), device.token]).toEqual(["signedOut", null]));
  expect(device.storedText()).not.toMatch(/streak|@example/);

  await device.signIn((await server.person(ana.email)).token);
  await device.account().outbox.flush();
  expect((await ben.get("/notes")).data.notes).toHaveLength(1);
});

test("signing out revokes the token and leaves nothing on the device", async () => {
  const { device, ana } = await phoneWithUnsentNote();
  device.online = true;
  await device.signOut(device.account());
  expect([device.status(), device.token, device.storedText()]).toEqual(["signedOut", null, ""]);
  expect(device.wires.at(-1).closed).toBe(true);
  await eventually(async () => expect((await ana.get("/me")).status).toBe(401));
});

test("a phone that slept through a parting and a new pairing brings nothing along", async () => {
  const { device, ana, ben } = await phoneWithUnsentNote();
  await ben.post("/couples/leave");
  const next = await server.couple({ ana });
  device.online = true;
  await device.resume();
  await eventually(() => expect(device.account().coupleId).toBe(next.id));
  await device.account().outbox.flush();
  expect((await next.ben.get("/notes")).data.notes).toEqual([]);
  expect(device.storedText()).not.toContain("Only for Ben");
});

test("what happened while the socket was down is read when it returns", async () => {
  const { ana, ben } = await server.couple();
  const device = phone();
  await device.signIn(ana.token);
  await eventually(() => expect(device.home().plant.growth).toBe(0));
  await ben.post("/plant/taps");
  device.wires.at(-1).accept();
  await eventually(() => expect(device.home().plant.growth).toBe(1));
});

test("the person's zone follows the device, and the clock follows the server", async () => {
  const { ana, ben } = await server.couple();
  const device = phone({ timeZone: "Asia/Tokyo" });
  await device.signIn(ana.token);
  await eventually(async () => {
    expect(await ben.home()).toMatchObject({
      timezone: "UTC",
      partner: { timezone: "Asia/Tokyo" },
    });
    expect(device.account().clock.now().toISOString()).toContain("2027-03-01T12");
  });
});
