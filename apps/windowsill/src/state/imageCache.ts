import type { QueryClient } from "@tanstack/react-query";
import type { Client } from "../api/client";
import { objectsIn } from "../lib/objectsIn";
import type { ImageFolder } from "../ports/images";

/** The first part of the key under which a shown image's URI is held. */
export const IMAGE_READ = "image";
const SWEEP_AFTER_MS = 1000;

export interface ImageCache {
  uriFor(imageUrl: string): Promise<string | null>;
  erase(): Promise<void>;
}

function fileNameOf(imageUrl: string): string {
  return `${imageUrl.replace(/\W/g, "_")}.${imageUrl.startsWith("/doodles") ? "png" : "jpg"}`;
}

function wantedNames(queries: QueryClient): Set<string> {
  const mentioned = objectsIn(queries.getQueriesData({})).map(({ imageUrl }) => imageUrl);
  const onScreen = queries.getQueriesData({ queryKey: [IMAGE_READ], type: "active" });
  const sources = [...mentioned, ...onScreen.map(([key]) => key[1])];
  return new Set(sources.filter((source) => typeof source === "string").map(fileNameOf));
}

/** An image is kept while a read mentions it, so one that its author took back goes by itself. */
export function createImageCache(
  folder: ImageFolder,
  client: Client,
  queries: QueryClient,
  report: (error: unknown) => void,
): ImageCache {
  let erased = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function sweep(): Promise<void> {
    timer = undefined;
    const names = await folder.names();
    const wanted = wantedNames(queries);
    queries.removeQueries({
      queryKey: [IMAGE_READ],
      predicate: ({ queryKey: [, url] }) => typeof url === "string" && !wanted.has(fileNameOf(url)),
    });
    await folder.remove(names.filter((name) => !wanted.has(name)));
  }

  const stopSweeping = queries.getQueryCache().subscribe(({ type, query }) => {
    const readChanged = type === "updated" || type === "removed";
    if (!readChanged || query.queryKey[0] === IMAGE_READ) return;
    timer ??= setTimeout(() => sweep().catch(report), SWEEP_AFTER_MS);
  });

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
    async erase() {
      erased = true;
      stopSweeping();
      clearTimeout(timer);
      await folder.remove(await folder.names());
    },
  };
}
