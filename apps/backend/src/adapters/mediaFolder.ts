import { mkdir, open, readdir, readFile, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { MediaStore } from "../ports/media";

async function flushFolder(path: string): Promise<void> {
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === "ENOENT") return null;
  throw error;
}

/** Files are spread over 256 subfolders. No row names a file until it is whole on the disk. */
export function createMediaFolder(root: string): MediaStore {
  const pathOf = (id: string): string => join(root, id.slice(0, 2), id);

  return {
    async write(id: string, bytes: Uint8Array): Promise<void> {
      const path = pathOf(id);
      if (await mkdir(dirname(path), { recursive: true, mode: 0o700 })) await flushFolder(root);
      await writeFile(path, bytes, { flush: true, mode: 0o600 });
      await flushFolder(dirname(path));
    },
    read: (id: string) => readFile(pathOf(id)).catch(nullIfMissing),
    remove: (id: string) => rm(pathOf(id), { force: true }),
    async *listWritten(from: Date, to: Date): AsyncIterable<string[]> {
      const folders = (await readdir(root).catch(nullIfMissing)) ?? [];
      for (const folder of folders.filter((name) => /^[0-9a-f]{2}$/.test(name))) {
        const ids: string[] = [];
        for (const id of await readdir(join(root, folder))) {
          const file = await stat(pathOf(id)).catch(nullIfMissing);
          if (file && file.mtime >= from && file.mtime < to) ids.push(id);
        }
        yield ids;
      }
    },
  };
}
