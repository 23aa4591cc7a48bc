import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { startTestServer } from "../../../../test/support/server";
import { users } from "./schema/accounts";

const { db, transaction } = (await startTestServer()).deps;

const add = (tx, email) => tx.insert(users).values({ email, createdAt: new Date() });
const find = (tx, email) => tx.select().from(users).where(eq(users.email, email));

test("a read sees the writes before it, and others see them after the commit", async () => {
  await transaction(async (tx) => {
    await add(tx, "a");
    expect(await find(tx, "a")).toHaveLength(1);
    expect(await find(db, "a")).toHaveLength(0);
  });
  expect(await find(db, "a")).toHaveLength(1);
});

test.each([
  ["the commit", (tx) => add(tx, "c")],
  ["a read", (tx) => find(tx, "b")],
])("a write that fails before %s rejects with its own error and keeps nothing", async (_, next) => {
  const attempt = transaction(async (tx) => {
    await add(tx, "b");
    await add(tx, "b");
    await next(tx);
  });
  await expect(attempt).rejects.toMatchObject({ code: "23505" });
  expect([await find(db, "b"), await find(db, "c")]).toEqual([[], []]);
});

test("work that throws keeps nothing, and can send nothing afterwards", async () => {
  const lent = [];
  const attempt = transaction(async (tx) => {
    lent.push(tx);
    await add(tx, "d");
    throw new Error("Changed my mind");
  });
  await expect(attempt).rejects.toThrow("Changed my mind");
  await expect(add(lent[0], "d")).rejects.toThrow();
  expect(await find(db, "d")).toEqual([]);
});
