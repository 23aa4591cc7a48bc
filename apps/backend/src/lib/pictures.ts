import { limits } from "@windowsill/shared/limits";
import pLimit from "p-limit";
import sharp, { type Sharp } from "sharp";
import { Refusal } from "./refusal";

const CONVERSIONS_AT_ONCE = 2;
const MOST_WAITING = 64;
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

const formats = [
  { name: "PNG", signature: "89504e470d0a1a0a", maxPixels: limits.pngPixels },
  { name: "JPEG", signature: "ffd8ff", maxPixels: limits.jpegPixels },
];

// libvips has one thread pool and one cache per process, so its limits are the process's too.
const inTurn = pLimit(CONVERSIONS_AT_ONCE);
sharp.cache(false);

/** Re-encodes an upload: upright, in sRGB and without metadata, as sharp does by default. */
async function convert(upload: Buffer, finish: (picture: Sharp) => Sharp): Promise<Buffer> {
  // Checked first, so that no other format's decoder ever reads an upload.
  const start = upload.toString("hex", 0, 8);
  const format = formats.find(({ signature }) => start.startsWith(signature));
  if (!format) throw new Refusal("bad_image", "That file isn’t a PNG or JPEG picture.");
  if (inTurn.pendingCount >= MOST_WAITING) throw new Refusal("unavailable");

  const refuseDamaged = (): never => {
    throw new Refusal("bad_image", `That ${format.name} is damaged or incomplete.`);
  };
  // Many phones write JPEGs that raise harmless warnings.
  const picture = sharp(upload, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(refuseDamaged);
  if (width * height > format.maxPixels) {
    const megapixels = format.maxPixels / 1_000_000;
    throw new Refusal("too_large", `A ${format.name} can have up to ${megapixels} megapixels.`);
  }
  return inTurn(() => finish(picture).toBuffer().catch(refuseDamaged));
}

export function toDoodle(upload: Buffer): Promise<Buffer> {
  const side = limits.doodleSide;
  return convert(upload, (picture) =>
    picture.ensureAlpha().resize(side, side, { fit: "contain", background: TRANSPARENT }).png(),
  );
}

export function toPhoto(upload: Buffer): Promise<Buffer> {
  const side = limits.photoSide;
  return convert(upload, (picture) =>
    picture
      .flatten({ background: "white" })
      .resize(side, side, { fit: "inside", withoutEnlargement: true })
      .jpeg({ quality: 85 }),
  );
}
