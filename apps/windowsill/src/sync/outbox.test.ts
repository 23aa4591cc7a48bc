import { randomUUID } from "node:crypto";
import { wholeApi } from "@windowsill/shared/api";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { memoryImageFolder, memoryStorage } from "../../../../test/support/memoryDevice";
import { CallFailure, unreachable } from "../api/failure";
import { openOutbox } from "./outbox";
import { readsOutdatedBy } from "./outdated";
import { sends } from "./sends";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const note = (body) => ({ body: { body, openAt: "2030-02-14T08:00:00Z" } });
const image = { uri: "data:image/jpeg;base64,AAAA", type: "image/jpeg" };
const offline = () => Promise.reject(unreachable());
const refuse = (code) => Promise.reject(new CallFailure({ code, message: `No: ${code}` }));
const never = () => new Promise(() => {});
const settle = () => vi.advanceTimersByTimeAsync(0);

function device() {
  const [storage, images] = [memoryStorage(), memoryImageFolder()];
  async function launch(answer, { userId = "ana", coupleId = "first", onDelivered } = {}) {
    const forward = vi.fn(async (endpoint, args) => answer(args, endpoint));
    const outbox = await openOutbox({
      owner: { userId, coupleId },
      client: { forward },
      storage,
      images,
      newKey: randomUUID,
      onDelivered: onDelivered ?? (async () => {}),
    });
    const tries = () => forward.mock.calls.map(([, args]) => args);
    return { ...outbox, tries, entries: () => outbox.store.getState().entries };
  }
  return { storage, images, launch };
}

test("every queueable endpoint has a kind, and reads that it outdates", () => {
  const queueable = Object.values(wholeApi)
    .flatMap(Object.values)
    .filter((endpoint) => endpoint.queueable);
  expect(new Set(Object.values(sends))).toEqual(new Set(queueable));
  for (const endpoint of queueable) expect(readsOutdatedBy(endpoint).shownIn).not.toEqual([]);
});

test("what can't be stored is neither shown nor sent", async () => {
  const { storage, launch } = device();
  const outbox = await launch(() => ({}));
  storage.setItem = () => Promise.reject(new Error("disk full"));
  await expect(outbox.send("note", note("one"))).rejects.toThrow("disk full");
  expect([outbox.entries(), outbox.tries()]).toEqual([[], []]);
});

test("after a restart it sends in order, with the same key and how long it waited", async () => {
  const { storage, launch } = device();
  const before = await launch(offline);
  const { key } = await before.send("note", note("one"));
  await before.send("note", note("two"));
  before.stop();
  await vi.advanceTimersByTimeAsync(90_000);

  const after = await launch(() => ({}));
  await after.flush();
  expect(after.tries().map(({ body }) => body.body)).toEqual(["one", "two"]);
  expect(after.tries()[0].headers).toEqual({
    "Idempotency-Key": key,
    "X-Queued-For": "90",
    "X-Couple-Id": "first",
  });
  expect(storage.items.size).toBe(0);
});

test("a slow photo holds up the next photo but not an answer", async () => {
  const outbox = await device().launch((args) => (args.image ? never() : "sealed"));
  await outbox.send("photo", { id: "a", image });
  await outbox.send("photo", { id: "b", image });
  const { key } = await outbox.send("answer", { id: "r", body: { values: ["A"] } });
  await settle();
  expect(outbox.store.getState().deliveries).toEqual({ answer: { key, reply: "sealed" } });
  expect(outbox.tries().map(({ id }) => id)).toEqual(["a", "r"]);
});

test.each(["unreachable", "throttled", "internal", "signed_out"])(
  "%s is tried again on a timer",
  async (code) => {
    const answer = vi.fn(() => "done").mockImplementationOnce(() => refuse(code));
    const outbox = await device().launch(answer);
    const { key } = await outbox.send("note", note("one"));
    await settle();
    expect(outbox.entries()).toMatchObject([{ refusal: null }]);
    await vi.advanceTimersByTimeAsync(1000);
    expect(outbox.store.getState().deliveries).toEqual({ note: { key, reply: "done" } });
    expect(outbox.entries()).toEqual([]);
  },
);

test("a refused entry keeps its content and its reason, blocks nothing and can be retried", async () => {
  const { launch } = device();
  const before = await launch(({ body }) => (body.body === "one" ? refuse("bad_input") : {}));
  const { key } = await before.send("note", note("one"));
  await before.send("note", note("two"));
  await vi.advanceTimersByTimeAsync(120_000);
  expect(before.tries()).toHaveLength(2);

  const after = await launch(() => ({}));
  expect(after.entries()).toMatchObject([
    { ...note("one"), refusal: { message: "No: bad_input" } },
  ]);
  await after.retry(key);
  expect([after.tries().length, after.entries()]).toEqual([1, []]);
});

test("a delivered entry stays listed until the reads have caught up", async () => {
  const onDelivered = () => new Promise((resolve) => setTimeout(resolve, 300));
  const outbox = await device().launch(() => ({}), { onDelivered });
  await outbox.send("note", note("one"));
  await settle();
  expect(outbox.entries()).toHaveLength(1);
  await vi.advanceTimersByTimeAsync(300);
  expect(outbox.entries()).toEqual([]);
});

test("discarding deletes the image, and a late refusal doesn't bring the entry back", async () => {
  const { storage, images, launch } = device();
  const slowly = () => new Promise((resolve) => setTimeout(resolve, 300));
  const outbox = await launch(() => slowly().then(() => refuse("moment_expired")));
  const { key } = await outbox.send("photo", { id: "a", image });
  expect(images.files.size).toBe(1);
  await outbox.discard(key);
  await vi.advanceTimersByTimeAsync(300);
  expect([outbox.entries(), storage.items.size, images.files.size]).toEqual([[], 0, 0]);
});

test("what was queued for an ex is never sent, and is gone once there is a new partner", async () => {
  const { storage, launch } = device();
  const paired = await launch(offline);
  await paired.send("note", note("for the first"));
  await paired.send("tap");
  paired.stop();

  const alone = await launch(() => ({}), { coupleId: null });
  await alone.flush();
  expect(alone.entries()).toMatchObject([{ kind: "note", refusal: { code: "world_changed" } }]);

  const repaired = await launch(() => ({}), { coupleId: "second" });
  await repaired.flush();
  expect([alone.tries(), repaired.tries(), storage.items.size]).toEqual([[], [], 0]);
  expect(repaired.store.getState().cleared).toBe(0);
});

test("another user neither sees nor erases what the first left", async () => {
  const { launch } = device();
  await (await launch(never)).send("note", note("mine"));
  const other = await launch(never, { userId: "cal" });
  expect(other.entries()).toEqual([]);
  await other.erase();
  expect((await launch(never)).entries()).toHaveLength(1);
});
