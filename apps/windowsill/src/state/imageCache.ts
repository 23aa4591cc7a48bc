import type { Client } from "../api/client";
import type { ImageFolder } from "../ports/images";

export interface ImageCache {
  uriFor(imageUrl: string): Promise<string | null>;
  /** Deletes the images that these replies don't mention, such as those their author took back. */
  keepThoseIn(replies: unknown[]): Promise<void>;
  erase(): Promise<void>;
}

function fileNameOf(imageUrl: string): string {
  return `${imageUrl.replace(/\W/g, "_")}.${imageUrl.startsWith("/doodles") ? "png" : "jpg"}`;
}

function imageUrlsIn(value: unknown): string[] {
  if (typeof value !== "object" || value === null) return [];
  if ("imageUrl" in value && typeof value.imageUrl === "string") return [value.imageUrl];
  return Object.values(value).flatMap(imageUrlsIn);
}

export function createImageCache(folder: ImageFolder, client: Client): ImageCache {
  let erased = false;

  async function keepThoseIn(replies: unknown[]): Promise<void> {
    const wanted = new Set(imageUrlsIn(replies).map(fileNameOf));
    await folder.remove((await folder.names()).filter((name) => !wanted.has(name)));
  }

  return {
    async uriFor(imageUrl) {
      const name = fileNameOf(imageUrl);
      const saved = await folder.uriOf(name);
      if (saved) return saved;
      const bytes = await client.download(imageUrl);
      if (erased) return null;
      await folder.write(name, bytes);
      return folder.uriOf(name);
    },
    keepThoseIn,
    erase() {
      erased = true;
      return keepThoseIn([]);
    },
  };
}
