import sharp from "sharp";

/** Draws through points given as shares of the canvas's side. One point makes a dot. */
export async function drawStroke(page, points) {
  const canvas = page.getByRole("img", { name: "Drawing canvas" });
  await canvas.hover();
  const { x, y, width } = await canvas.boundingBox();
  const [start, ...rest] = points.map(([across, down]) => [x + across * width, y + down * width]);
  await page.mouse.move(...start);
  await page.mouse.down();
  for (const point of rest) await page.mouse.move(...point, { steps: 4 });
  await page.mouse.up();
}

export async function choosePhoto(page, buffer) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a photo" }).click();
  await (await chooser).setFiles({ name: "photo.png", mimeType: "image/png", buffer });
}

/** Its format and size, and `at(across, down)` for the RGBA at shares of its sides. */
export async function inspect(bytes) {
  const { format, width, height } = await sharp(bytes).metadata();
  const pixels = await sharp(bytes).ensureAlpha().raw().toBuffer();
  function at(across, down) {
    const start = (Math.floor(down * height) * width + Math.floor(across * width)) * 4;
    return [...pixels.subarray(start, start + 4)];
  }
  return { format, width, height, at };
}
