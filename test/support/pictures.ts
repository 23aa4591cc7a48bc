import sharp from "sharp";

export function picture({ width = 64, height = 64, background = "#b23f33" } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** A multipart form with these bytes, or with a small PNG. */
export async function imageForm(bytes) {
  const form = new FormData();
  form.set("image", new Blob([bytes ?? (await picture().png().toBuffer())]), "image");
  return form;
}

export async function download(person, imageUrl) {
  const { data } = await person.get(imageUrl, { responseType: "arraybuffer" });
  return Buffer.from(data);
}
