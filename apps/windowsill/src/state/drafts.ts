import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { parseJson } from "../lib/parseJson";
import type { TextStorage } from "../ports/storage";
import type { Owner } from "./owner";
import { openShelf } from "./shelf";

const storedDraft = z.object({
  version: z.literal(1),
  coupleId: z.string().nullable(),
  value: z.unknown(),
});

export interface Drafts {
  store: StoreApi<Record<string, unknown>>;
  write(name: string, value: unknown): Promise<void>;
  remove(name: string): Promise<void>;
  erase(): Promise<void>;
}

/** Drafts written in another couple are deleted on the way. */
export async function openDrafts(storage: TextStorage, owner: Owner): Promise<Drafts> {
  const { userId, coupleId } = owner;
  const shelf = openShelf(storage, "drafts", userId);
  const store = createStore<Record<string, unknown>>(() => ({}));

  for (const { name, text } of await shelf.readAll()) {
    const draft = parseJson(storedDraft, text);
    if (draft?.coupleId === coupleId) store.setState({ [name]: draft.value });
    else if (draft) await shelf.remove(name);
  }

  return {
    store,
    write(name, value) {
      store.setState({ [name]: value });
      return shelf.write(name, { version: 1, coupleId, value });
    },
    remove(name) {
      store.setState({ [name]: undefined });
      return shelf.remove(name);
    },
    erase: shelf.clear,
  };
}
