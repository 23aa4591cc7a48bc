import { refusals } from "@windowsill/shared/refusals";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createTurns } from "../lib/inTurn";
import { parseJson } from "../lib/parseJson";
import type { ImageFolder, LocalImage } from "../ports/images";
import type { TextStorage } from "../ports/storage";
import type { Owner } from "../state/owner";
import { openShelf } from "../state/shelf";
import { hasContent, type SendKind, type StoredEntry, storedEntry } from "./sends";

export type OutboxState = {
  entries: StoredEntry[];
  /** The keys of records that this version can't read. They stay stored until discarded. */
  unreadable: string[];
  /** How many tries of each kind have failed in a row. */
  failures: Partial<Record<SendKind, number>>;
  /** The latest 2xx of each kind. It tells of entries from before a restart, which nobody awaits. */
  deliveries: Partial<Record<SendKind, { key: string; reply: unknown }>>;
  /** How many things for a closed world were deleted unannounced, until the person has been told. */
  cleared: number;
};

export type Content = { id?: string; body?: unknown; image?: LocalImage };

interface OutboxStore {
  store: StoreApi<OutboxState>;
  add(key: string, kind: SendKind, content: Content): Promise<void>;
  setRefusal(key: string, refusal: StoredEntry["refusal"]): Promise<void>;
  remove(key: string): Promise<void>;
  erase(): Promise<void>;
}

const WORLD_CLOSED = {
  code: "world_changed",
  message: `${refusals.world_changed[1]} It stays here until you pair again.`,
};

/** What is queued, in memory and in storage. */
export async function openOutboxStore(
  storage: TextStorage,
  images: ImageFolder,
  { userId, coupleId }: Owner,
): Promise<OutboxStore> {
  const shelf = openShelf(storage, "outbox", userId);
  const inTurn = createTurns();
  const records = (await shelf.readAll()).map(({ name, text }) => ({
    name,
    entry: parseJson(storedEntry, text),
  }));
  const store = createStore<OutboxState>(() => ({
    entries: records.flatMap(({ entry }) => entry ?? []).sort((a, b) => a.order - b.order),
    unreadable: records.filter(({ entry }) => !entry).map(({ name }) => name),
    failures: {},
    deliveries: {},
    cleared: 0,
  }));
  const find = (key: string): StoredEntry | undefined =>
    store.getState().entries.find((entry) => entry.key === key);

  async function add(key: string, kind: SendKind, { id, body, image }: Content): Promise<void> {
    const order = Math.max(0, ...store.getState().entries.map((entry) => entry.order)) + 1;
    const entry: StoredEntry = {
      version: 1,
      key,
      order,
      kind,
      coupleId,
      queuedAt: Date.now(),
      id,
      body,
      refusal: null,
    };
    if (image) {
      entry.image = {
        name: `${key}.${image.type === "image/png" ? "png" : "jpg"}`,
        type: image.type,
      };
      await images.copyIn(entry.image.name, image.uri);
    }
    await shelf.write(key, entry);
    store.setState(({ entries }) => ({ entries: [...entries, entry] }));
  }

  async function remove(key: string): Promise<void> {
    const image = find(key)?.image;
    store.setState(({ entries, unreadable }) => ({
      entries: entries.filter((entry) => entry.key !== key),
      unreadable: unreadable.filter((name) => name !== key),
    }));
    await inTurn(() => shelf.remove(key));
    if (image) await images.remove([image.name]);
  }

  async function setRefusal(key: string, refusal: StoredEntry["refusal"]): Promise<void> {
    const entry = find(key);
    if (!entry) return;
    if (refusal && !hasContent(entry)) return remove(key);
    const changed = { ...entry, refusal };
    store.setState(({ entries }) => ({
      entries: entries.map((other) => (other === entry ? changed : other)),
    }));
    await inTurn(() => shelf.write(key, changed));
  }

  // What was meant for an ex can be read back while unpaired, and is gone before a new partner is in.
  const strays = store.getState().entries.filter((entry) => entry.coupleId !== coupleId);
  for (const { key } of strays) await (coupleId ? remove(key) : setRefusal(key, WORLD_CLOSED));
  const unwarned = strays.filter(({ refusal }) => refusal?.message !== WORLD_CLOSED.message);
  if (coupleId) store.setState({ cleared: unwarned.filter(hasContent).length });

  return {
    store,
    add: (...args) => inTurn(() => add(...args)),
    setRefusal,
    remove,
    erase: () =>
      inTurn(async () => {
        store.setState({ entries: [], unreadable: [] });
        await shelf.clear();
        await images.remove(await images.names());
      }),
  };
}
