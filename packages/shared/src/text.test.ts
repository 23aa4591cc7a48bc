import fc from "fast-check";
import { expect, test } from "vitest";
import { displayNameSchema, timezoneSchema } from "./fields";
import { inviteCodeSchema } from "./pairing";
import { typedText } from "./text";

const FAMILY = "👨‍👩‍👧‍👦";
const problemWith = (name) => displayNameSchema.safeParse(name).error?.issues[0].message;

test("29 letters and a family emoji are 30 characters", () => {
  expect(problemWith(` ${"a".repeat(29)}${FAMILY} `)).toBeUndefined();
  expect(problemWith(`${"a".repeat(30)}${FAMILY}`)).toBe(
    "Your display name can be up to 30 characters.",
  );
});

test.each([
  ["", /blank/],
  [" \n\u200b", /blank/],
  ["An\0a", /can’t be saved/],
  ["An\ud83da", /can’t be saved/],
  [`a${"\u0301".repeat(5000)}`, /up to 30/],
])("text number %# is refused by the field's name", (name, cause) => {
  expect(problemWith(name)).toMatch(/^Your display name/);
  expect(problemWith(name)).toMatch(cause);
});

test("any script comes back as typed", () => {
  const schema = typedText("The text", 100);
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", maxLength: 90 }), (text) => {
      expect(schema.parse(`  <b>${text}</b>\n`)).toBe(`<b>${text}</b>`);
    }),
  );
});

test.each([" k7m-2qx\n", "K7M 2QX", "ｋ７ｍ２ｑｘ", "k7m–2qx"])(
  "%j is the code K7M2QX",
  (typed) => {
    expect(inviteCodeSchema.parse(typed)).toBe("K7M2QX");
  },
);

test("a time zone is valid if Intl accepts it", () => {
  const accepted = ["Asia/Kolkata", "UTC", "Mars/Olympus", ""].map(
    (zone) => timezoneSchema.safeParse(zone).success,
  );
  expect(accepted).toEqual([true, true, false, false]);
});
