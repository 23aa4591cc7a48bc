import { randomUUID } from "node:crypto";
import { datesApi } from "@windowsill/shared/dates";
import { momentsApi } from "@windowsill/shared/moments";
import { ritualsApi } from "@windowsill/shared/rituals";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { memoryStorage } from "../../../../test/support/memoryDevice";
import { CallFailure } from "../api/failure";
import { keyOf } from "../api/reads";
import { openCache } from "./cache";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const owner = { userId: "ana", coupleId: "ours" };
const datesKey = keyOf(datesApi.list);

function dates(title) {
  const entry = {
    id: randomUUID(),
    title,
    date: "2024-02-29",
    yearly: false,
    kind: "custom",
    nextOn: null,
  };
  return { today: "2027-01-07", dates: [entry] };
}

async function storageAfter(use) {
  const storage = memoryStorage();
  await use(await openCache(storage, owner));
  await vi.advanceTimersByTimeAsync(1000);
  return storage;
}

test("a read is saved even if its last refresh failed", async () => {
  const saved = dates("We met");
  const storage = await storageAfter(async ({ queries }) => {
    queries.setQueryData(datesKey, saved);
    await queries.prefetchQuery({ queryKey: datesKey, queryFn: () => Promise.reject(new Error()) });
  });
  expect((await openCache(storage, owner)).queries.getQueryData(datesKey)).toEqual(saved);
});

test("a read of something that the server no longer has is forgotten", async () => {
  const storage = await storageAfter(async ({ queries }) => {
    queries.setQueryData(datesKey, dates("We met"));
    const gone = new CallFailure({ code: "not_found", message: "" });
    await queries.prefetchQuery({ queryKey: datesKey, queryFn: () => Promise.reject(gone) });
  });
  expect(storage.items.get("windowsill.cache")).not.toContain("We met");
});

test("a read that no longer fits its schema is left out, and the rest load", async () => {
  const storage = await storageAfter(({ queries }) => {
    queries.setQueryData(datesKey, dates("We met"));
    queries.setQueryData(keyOf(momentsApi.read, { id: "m" }), { state: "misshapen" });
  });
  const { queries } = await openCache(storage, owner);
  expect(queries.getQueriesData({}).map(([key]) => key)).toEqual([datesKey]);
});

test("a damaged cache opens empty", async () => {
  const { queries } = await openCache(memoryStorage({ "windowsill.cache": '{"own' }), owner);
  expect(queries.getQueriesData({})).toEqual([]);
});

test.each([{ userId: "ben" }, { coupleId: null }])(
  "%o finds it empty and deletes it",
  async (other) => {
    const storage = await storageAfter(({ queries }) =>
      queries.setQueryData(datesKey, dates("Ours")),
    );
    const { queries } = await openCache(storage, { ...owner, ...other });
    expect([queries.getQueriesData({}), storage.items.size]).toEqual([[], 0]);
  },
);

test("it keeps the latest reads that fit, and the first pages of a list", async () => {
  const listKey = keyOf(ritualsApi.list, {}, true);
  const worldKey = (coupleId) => keyOf(datesApi.list, { query: { coupleId } });
  const storage = await storageAfter(({ queries }) => {
    for (let world = 0; world < 30; world++) {
      queries.setQueryData(worldKey(world), dates("x".repeat(90_000)), { updatedAt: world + 1 });
    }
    const pages = Array(9).fill({ rituals: [], nextCursor: "next" });
    queries.setQueryData(listKey, { pages, pageParams: [null, ...Array(8).fill("next")] });
  });
  expect(storage.items.get("windowsill.cache").length).toBeLessThan(510_000);
  const { queries } = await openCache(storage, owner);
  expect(queries.getQueryData(worldKey(29))).toBeDefined();
  expect(queries.getQueryData(worldKey(0))).toBeUndefined();
  expect(queries.getQueryData(listKey).pages).toHaveLength(3);
});

test("a save that comes due after erasing writes nothing", async () => {
  const storage = await storageAfter(async ({ queries, erase }) => {
    queries.setQueryData(datesKey, dates("One"));
    queries.setQueryData(datesKey, dates("Two"));
    await erase();
  });
  expect(storage.items.size).toBe(0);
});
