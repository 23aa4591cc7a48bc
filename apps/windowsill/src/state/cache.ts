import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryCache, QueryClient } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import { accountApi } from "@windowsill/shared/account";
import { homeApi } from "@windowsill/shared/home";
import { codeOf, isFinalRefusal } from "../api/failure";
import { keyOf } from "../api/reads";
import type { TextStorage } from "../ports/storage";
import { type Owner, ownerKey } from "./owner";
import { isWorthSaving, packReads, unpackReads } from "./savedReads";

const KEY = "windowsill.cache";
const SAVE_EVERY_MS = 250;
export const READ_AGAIN_MS = 5000;
// Many components read these two, and the account keeps them current, so a mount needn't.
const KEPT_CURRENT = [accountApi.me, homeApi.read];

export interface Cache {
  queries: QueryClient;
  erase(): Promise<void>;
}

/** The device holds one cache. Another owner's is deleted instead of being loaded. */
export async function openCache(storage: TextStorage, owner: Owner): Promise<Cache> {
  const queries = new QueryClient({
    queryCache: new QueryCache({
      onError(error, read) {
        if (codeOf(error) === "not_found") read.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      queries: {
        // The system's word on the connection is only a hint, so every read is tried.
        networkMode: "always",
        retry: false,
        gcTime: 24 * 60 * 60 * 1000,
        refetchOnWindowFocus: "always",
        refetchInterval: ({ state }) =>
          state.error && !isFinalRefusal(state.error) ? READ_AGAIN_MS : false,
      },
    },
  });
  for (const read of KEPT_CURRENT) queries.setQueryDefaults(keyOf(read), { staleTime: 30_000 });

  let erased = false;
  const [stopSaving, restored] = persistQueryClient({
    queryClient: queries,
    buster: ownerKey(owner),
    maxAge: Number.POSITIVE_INFINITY,
    dehydrateOptions: { shouldDehydrateQuery: isWorthSaving },
    persister: createAsyncStoragePersister({
      key: KEY,
      throttleTime: SAVE_EVERY_MS,
      serialize: packReads,
      deserialize: unpackReads,
      storage: {
        getItem: (key) => storage.getItem(key).catch(() => null),
        removeItem: (key) => storage.removeItem(key),
        // A throttled save can come due after a sign-out.
        setItem: (key, text) => (erased ? undefined : storage.setItem(key, text)),
      },
    }),
  });
  await restored;

  return {
    queries,
    erase() {
      erased = true;
      stopSaving();
      queries.clear();
      return storage.removeItem(KEY);
    },
  };
}
