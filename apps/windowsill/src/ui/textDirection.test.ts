import { expect, test } from "vitest";
import { isRightToLeft } from "./textDirection";

test.each([
  ["مرحبا Sam", true],
  ["❤️ 3 שנים", true],
  ["Good night, حبيبي", false],
  ["おやすみ", false],
  ["❤️", false],
  ["", false],
])("%j runs right to left: %s", (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});
