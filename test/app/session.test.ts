import { randomUUID } from "node:crypto";
import { homeApi } from "@windowsill/shared/home";
import { keepsakeApi } from "@windowsill/shared/keepsake";
import { ritualsApi } from "@windowsill/shared/rituals";
import { expect, onTestFinished, test, vi } from "vitest";
import { keyOf, readOptions } from "../../apps/windowsill/src/api/reads";
import { createSession } from "../../apps/windowsill/src/state/session";
import { handWorkedWires, memoryImageFolder, memoryStorage } from "../support/memoryDevice";
import { playToday } from "../support/play";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const note = { body: { body: "Only for Ben", openAt: "2027-03-02T08:00:00Z" } };
const eventually = (check) => vi.waitFor(check, { timeout: 20_000, interval: 10 });

function phone({ stored = [], token = null, online = true, timeZone = "UTC" } = {}) {
  const storage = memoryStorage(Object.fromEntries(stored));
  const { wires, connect } = handWorkedWires();
  const fetch = (request) =>
    device.online ? server.fetch(request) : Promise.reject(new TypeError("offline"));
  const vault = (name) => ({
    read: async () => (device.locked ? Promise.reject(new Error("locked")) : device[name]),
    write: async (token) => void Object.assign(device, { [name]: token }),
    clear: () => vault(name).write(null),
  });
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
  const session = createSession(platform, vault("token"), vault("toRevoke"));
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

test("a sign-out made with no connection is revoked once there is one", async () => {
  const { device, ana } = await phoneWithUnsentNote();
  await device.signOut(device.account());
  await device.resume();
  expect([device.status(), (await ana.get("/me")).status]).toEqual(["signedOut", 200]);
  device.online = true;
  await device.resume();
  await eventually(() => expect(device.toRevoke).toBeNull());
  expect([device.status(), (await ana.get("/me")).status]).toEqual(["signedOut", 401]);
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
  expect(device.account().outbox.store.getState().cleared).toBe(1);
});

/** Reads as a screen would that has since been closed, and waits until the text is saved. */
async function readAndSave(device, endpoint, args, text) {
  const { queries, client } = device.account();
  await queries.fetchQuery(readOptions(client, endpoint, args));
  await eventually(() => expect(device.storedText()).toContain(text));
}

test("a note that its author deletes leaves the saved reads that nobody has open", async () => {
  const { ana, ben } = await server.couple();
  const { id } = (await ana.post("/notes", note.body)).data;
  server.clock.set(note.body.openAt);
  await ben.post(`/notes/${id}/open`);
  const device = phone();
  await device.signIn(ben.token);
  await readAndSave(device, keepsakeApi.memories, {}, "Only for Ben");
  await ana.delete(`/notes/${id}`);
  device.wires.at(-1).say(server.eventsFor(ben).at(-1));
  await eventually(() => expect(device.storedText()).not.toContain("Only for Ben"));
});

test("an ex's deleted account leaves the saved reads, even if the event was missed", async () => {
  server.clock.set("2027-03-07T12:00:00Z");
  const { ana, ben } = await server.couple();
  await playToday(ana);
  const { id } = (await playToday(ben, ["The long call"])).data;
  await ben.post("/couples/leave");
  const device = phone();
  await device.signIn(ana.token);
  await readAndSave(device, ritualsApi.reveal, { id }, "The long call");
  await ben.delete("/me");
  await device.resume();
  await eventually(() => expect(device.storedText()).not.toMatch(/The long call|"Ben"/));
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
