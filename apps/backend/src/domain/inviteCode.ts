import { randomInt } from "node:crypto";

// Without 0, O, 1, I and L, which are easily mistaken for each other.
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

export function randomInviteCode(): string {
  return Array.from({ length: 6 }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
}
