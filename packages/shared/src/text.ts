import { countGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod";

// The longest emoji takes 35 bytes.
const BYTES_PER_CHARACTER = 40;
const INVISIBLE = /^[\s\u200b-\u200f\u2060\u3164]*$/;
// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

const encoder = new TextEncoder();

/** Counts what a person sees as one character, after trimming. */
export function countCharacters(text: string): number {
  return countGraphemes(text.trim());
}

function findProblem(text: string, max: number): string | null {
  if (encoder.encode(text).length > max * BYTES_PER_CHARACTER || countCharacters(text) > max) {
    return `can be up to ${max} characters`;
  }
  if (INVISIBLE.test(text)) return "can’t be blank";
  return UNSTORABLE.test(text) ? "has a character that can’t be saved" : null;
}

/** Typed text: trimmed, otherwise kept as it is. `label` opens each message. */
export function typedText(label: string, max: number): z.ZodString {
  return z
    .string(`${label} can’t be blank.`)
    .trim()
    .check(({ value, issues }) => {
      const problem = findProblem(value, max);
      if (problem) issues.push({ code: "custom", input: value, message: `${label} ${problem}.` });
    })
    .describe(`1 to ${max} characters, after trimming`);
}

/** Typed text that is shown on one line, so a pasted line break becomes a space. */
export function typedLine(label: string, max: number): z.ZodString {
  return typedText(label, max).overwrite((text) => text.replace(/[\r\n\t]+/g, " "));
}
