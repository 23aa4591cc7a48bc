import { limits } from "@windowsill/shared/limits";
import type { Context } from "hono";
import { Refusal } from "../lib/refusal";
import { limitBody } from "./request";

const FORM_OVERHEAD_BYTES = 16 * 1024;
const TOO_LARGE = "A picture can be up to 10 MB.";

export async function readUpload(c: Context): Promise<Buffer> {
  await limitBody(c, limits.imageBytes + FORM_OVERHEAD_BYTES, TOO_LARGE);
  const form = await c.req.formData().catch(() => null);
  const image = form?.get("image");
  if (!image || typeof image === "string") {
    throw new Refusal("bad_input", "Send the picture as a multipart file called “image”.");
  }
  if (image.size > limits.imageBytes) throw new Refusal("too_large", TOO_LARGE);
  return Buffer.from(await image.arrayBuffer());
}
