import { hash } from "node:crypto";

/** True for about that share of occasions, and always the same for one occasion. */
export function happens(share: number, ...occasion: unknown[]): boolean {
  return hash("sha1", occasion.join(), "buffer").readUInt16BE() / 0x10000 < share;
}

/** Goes round a list, however many turns there are. */
export function inRotation<T>(items: readonly T[], turn: number): T {
  const item = items[Math.floor(turn) % items.length];
  if (item === undefined) throw new Error("There is nothing to go round");
  return item;
}
