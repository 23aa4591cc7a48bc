import { limits } from "@windowsill/shared/limits";
import sharp from "sharp";
import { inRotation } from "./chance";

const inks = { ink: "#2B2420", wax: "#B23F33", dusk: "#4B5596", leaf: "#3A6B47" };

/** Pen strokes on a square of 100, by colour. */
const doodles: [ink: string, path: string][][] = [
  [[inks.wax, "M50 82C18 60 10 40 22 27C33 17 47 24 50 36C55 21 71 17 80 29C90 44 76 63 48 84"]],
  [
    [inks.dusk, "M22 50L69 49C70 72 60 84 46 84C31 84 22 71 23 51M69 55C87 51 86 72 65 72"],
    [inks.wax, "M46 39C30 28 32 16 40 16Q45 16 46 22Q48 15 54 16C62 19 59 30 46 39"],
  ],
  [
    [inks.leaf, "M50 48Q47 68 51 88M50 76Q32 76 28 60Q45 60 50 76M50 70Q68 70 73 56Q56 55 50 70"],
    [inks.wax, "M35 18L43 27L50 14L58 27L66 17C69 38 61 48 50 48C39 48 32 37 35 18"],
  ],
  [
    [inks.dusk, "M52 17C16 22 12 74 48 83Q67 86 78 68C48 73 35 42 52 17"],
    [inks.wax, "M72 26L72 42M64 34L80 33M86 50L86 51"],
  ],
  [
    [inks.ink, "M25 42L24 18L42 31Q50 28 59 31L77 17L76 43C86 90 15 92 25 42M40 51V53M61 50V52"],
    [inks.wax, "M42 66Q48 70 50 62Q53 70 59 65M10 58L28 61M11 72L29 67M90 57L73 61M89 71L72 67"],
  ],
  [
    [inks.wax, "M15 50C20 8 81 8 86 49Q74 40 63 50Q51 40 39 50Q27 41 15 50"],
    [inks.dusk, "M51 47L50 79C49 89 36 88 36 79M20 63L17 71M78 62L75 70M68 78L66 84"],
  ],
  [
    [inks.wax, "M49 60L50 14Q72 30 77 52L50 53M20 62L81 61Q76 74 66 75L35 75Q24 73 20 62"],
    [inks.dusk, "M10 86Q20 79 30 86T50 86T70 86T90 85"],
  ],
];

export function drawDoodle(turn: number): Promise<Buffer> {
  const side = limits.doodleSide;
  const strokes = inRotation(doodles, turn).map(([ink, d]) => `<path stroke="${ink}" d="${d}"/>`);
  const svg = `<svg width="${side}" height="${side}" viewBox="0 0 100 100" fill="none"
    stroke-width="3.4" stroke-linecap="round" stroke-linejoin="round">${strokes.join("")}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
