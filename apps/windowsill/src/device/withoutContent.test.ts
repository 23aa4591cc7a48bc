import { inspect } from "node:util";
import { expect, test } from "vitest";
import { withoutContent } from "./withoutContent";

test("keeps the kind of error and its Hermes frames", () => {
  const frames = "    at seal (address at index.android.bundle:1:2048)\n    at parse (native)";
  const error = Object.assign(new TypeError("secret"), { stack: `TypeError: secret\n${frames}` });
  expect(withoutContent(error)).toMatchObject({
    message: "TypeError",
    stack: `TypeError\n${frames}`,
  });
});

test.each([
  ["a message that looks like a frame", new Error("meet me\n  at the secret place:10:30")],
  ["a cause", new Error("failed", { cause: new Error("secret") })],
  ["a property", Object.assign(new Error("failed"), { body: "secret" })],
  ["a thrown string", "secret"],
  ["a thrown object", { name: "secret", stack: "  at secret:1:1" }],
])("drops %s", (_, thrown) => {
  expect(inspect(withoutContent(thrown), { showHidden: true })).not.toContain("secret");
});
