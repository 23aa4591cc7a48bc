import type { TextStorage } from "../ports/storage";

/** Records with a storage key each, so that neither damage nor a second tab can take the rest. */
export interface Shelf {
  readAll(): Promise<{ name: string; text: string | null }[]>;
  write(name: string, record: unknown): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

export function openShelf(storage: TextStorage, topic: string, userId: string): Shelf {
  const prefix = `windowsill.${topic}.${userId}.`;

  async function eachKey<T>(visit: (key: string) => Promise<T>): Promise<T[]> {
    const keys = await storage.getAllKeys();
    return Promise.all(keys.filter((key) => key.startsWith(prefix)).map(visit));
  }

  return {
    readAll: () =>
      eachKey(async (key) => ({
        name: key.slice(prefix.length),
        text: await storage.getItem(key),
      })),
    write: (name, record) => storage.setItem(prefix + name, JSON.stringify(record)),
    remove: (name) => storage.removeItem(prefix + name),
    async clear() {
      await eachKey((key) => storage.removeItem(key));
    },
  };
}
