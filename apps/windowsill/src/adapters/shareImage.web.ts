import type { LocalImage } from "../ports/images";

export async function shareImage({ uri, type }: LocalImage): Promise<void> {
  const download = type.replace("image/", "windowsill.");
  Object.assign(document.createElement("a"), { href: uri, download }).click();
}
