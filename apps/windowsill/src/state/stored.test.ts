import { expect, test, vi } from "vitest";
import { memoryImageFolder, memoryStorage } from "../../../../test/support/memoryDevice";
import { openOutbox } from "../sync/outbox";
import { openDrafts } from "./drafts";
// Phones hold records like these. Never edit the file: add another for a new version.
import version1 from "./storedVersion1.json";

const owner = { userId: "ana", coupleId: "ours" };

function storageWith(extra = {}) {
  const texts = Object.entries(version1).map(([key, record]) => [key, JSON.stringify(record)]);
  return memoryStorage({ ...Object.fromEntries(texts), ...extra });
}

async function outboxOn(storage) {
  const forward = vi.fn(async () => ({}));
  const images = memoryImageFolder({ "k6.png": "png", "k10.jpg": "jpeg" });
  const outbox = await openOutbox({
    owner,
    storage,
    images,
    client: { forward },
    onDelivered: vi.fn(),
  });
  return { ...outbox, forward };
}

test("a version 1 outbox opens whole and in order, and sends", async () => {
  const { store, flush, forward } = await outboxOn(storageWith());
  expect(store.getState().unreadable).toEqual([]);
  expect(
    store
      .getState()
      .entries.map(({ kind }) => kind)
      .join(" "),
  ).toBe("answer seen line tap dismiss doodle nudge note moment photo date");
  await flush();
  expect(forward).toHaveBeenCalledTimes(10);
  expect(forward).toHaveBeenCalledWith(
    expect.objectContaining({ path: "/rituals/:id/answers" }),
    expect.objectContaining({ id: "r1", body: { values: ["B"], because: "The sea 🌊" } }),
  );
  expect(store.getState().entries).toMatchObject([{ refusal: { code: "moment_expired" } }]);
});

test("an entry that can't be read is reported and stays stored until it is discarded", async () => {
  const storage = storageWith({
    "windowsill.outbox.ana.torn": '{"version":1,"ke',
    "windowsill.outbox.ana.newer": '{"version":2,"kind":"song"}',
  });
  const { store, flush, discard } = await outboxOn(storage);
  expect(store.getState().entries).toHaveLength(11);
  await flush();
  expect(store.getState().unreadable).toEqual(["torn", "newer"]);
  await discard("torn");
  expect((await outboxOn(storage)).store.getState().unreadable).toEqual(["newer"]);
});

test("version 1 drafts open, even beside a damaged one", async () => {
  const drafts = await openDrafts(storageWith({ "windowsill.drafts.ana.note": "{" }), owner);
  expect(drafts.store.getState()).toEqual({ "ritual.r2": { values: ["Half a tho"] } });
});

test("a draft outlives the app, but is no other user's and doesn't outlive its couple", async () => {
  const storage = memoryStorage();
  const draftsOf = async (who) => (await openDrafts(storage, who)).store.getState();
  await (await openDrafts(storage, owner)).write("note", "Dear ");
  expect(await draftsOf({ ...owner, userId: "ben" })).toEqual({});
  expect(await draftsOf(owner)).toEqual({ note: "Dear " });
  expect(await draftsOf({ ...owner, coupleId: "another" })).toEqual({});
  expect(storage.items.size).toBe(0);
});
