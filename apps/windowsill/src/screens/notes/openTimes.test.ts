import { expect, test } from "vitest";
import { noteSchemaAt, quickTimes, resolveOpenTime } from "./openTimes";

const on = (day, hour, minute = 0) => new Date(2027, 2, day, hour, minute);

test("every quick time is in the future, at any hour", () => {
  for (let hour = 0; hour < 24; hour++) {
    const now = on(27, hour, 59);
    expect(quickTimes(now).filter(({ at }) => at <= now)).toEqual([]);
  }
});

test("a quick time counts from now, however old the draft is", () => {
  expect(resolveOpenTime("In an hour", on(3, 15, 20))).toEqual(on(3, 16, 20));
  expect(resolveOpenTime("Tomorrow morning", on(27, 23, 30))).toEqual(on(28, 8));
});

test("a draft for tonight asks again once the evening has come", () => {
  expect(resolveOpenTime("Tonight", on(1, 12))).toEqual(on(1, 21));
  expect(resolveOpenTime("Tonight", on(1, 22))).toBeNull();
});

test("a chosen time is kept as it is, and must be in the future", () => {
  const schema = noteSchemaAt(on(1, 12));
  const openAt = resolveOpenTime(on(9, 7).toISOString(), on(1, 12));
  expect(schema.parse({ body: " Hi ", openAt })).toEqual({
    body: "Hi",
    openAt: on(9, 7).toISOString(),
  });
  const problem = (openAt) => schema.safeParse({ body: "Hi", openAt }).error.issues[0].message;
  expect(problem(on(1, 12))).toBe("The open time must be in the future.");
  expect(problem(null)).toBe("Choose when it opens.");
});
