import type { DehydratedState, InfiniteData } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { wholeApi } from "@windowsill/shared/api";
import { homeApi } from "@windowsill/shared/home";
import { z } from "zod";
import { parseJson } from "../lib/parseJson";

type SavedRead = DehydratedState["queries"][number];

// Android can't read back an entry over 2 MB, and a character takes up to three bytes.
const MAX_CHARACTERS = 500_000;
const MAX_READS = 120;
const MAX_PAGES = 3;

const replySchemas = new Map<unknown, z.ZodType | undefined>(
  Object.values(wholeApi)
    .flatMap((endpoints) => Object.values(endpoints))
    .filter(({ method }) => method === "GET")
    .map(({ path, response }) => [path, response]),
);

const pagesOf = (page: z.ZodType): z.ZodType<InfiniteData<unknown>> =>
  z.object({ pages: z.array(page), pageParams: z.array(z.string().nullable()) });
const anyPages = pagesOf(z.unknown());

const storedRead = z.object({
  queryKey: z.tuple([z.string(), z.record(z.string(), z.unknown())]),
  queryHash: z.string(),
  data: z.unknown(),
  at: z.number(),
});
const storedReads = z.object({ owner: z.string(), reads: z.array(storedRead) });

export function isWorthSaving({ queryKey, state }: Pick<SavedRead, "queryKey" | "state">): boolean {
  return state.data !== undefined && replySchemas.has(queryKey[0]);
}

function firstPages(data: unknown): unknown {
  const list = anyPages.safeParse(data).data;
  if (!list) return data;
  return { pages: list.pages.slice(0, MAX_PAGES), pageParams: list.pageParams.slice(0, MAX_PAGES) };
}

function worth({ queryKey, state }: SavedRead): number {
  return queryKey[0] === homeApi.read.path ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

/** Keeps Home, then as many of the latest reads as fit. */
export function packReads({ buster, clientState }: PersistedClient): string {
  let room = MAX_CHARACTERS;
  const reads = [...clientState.queries]
    .sort((a, b) => worth(b) - worth(a))
    .slice(0, MAX_READS)
    .map(({ queryKey, queryHash, state }) => ({
      queryKey,
      queryHash,
      data: firstPages(state.data),
      at: state.dataUpdatedAt,
    }))
    .filter((read) => {
      const size = JSON.stringify(read).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ owner: buster, reads });
}

function revive({ queryKey, queryHash, data, at }: z.infer<typeof storedRead>): SavedRead[] {
  const [path, { paged }] = queryKey;
  const reply = replySchemas.get(path);
  const checked = reply && (paged ? pagesOf(reply) : reply).safeParse(data);
  if (!checked?.success) return [];
  const state: SavedRead["state"] = {
    data: checked.data,
    dataUpdatedAt: at,
    dataUpdateCount: 1,
    error: null,
    errorUpdatedAt: 0,
    errorUpdateCount: 0,
    fetchFailureCount: 0,
    fetchFailureReason: null,
    fetchMeta: null,
    fetchStatus: "idle",
    isInvalidated: true,
    status: "success",
  };
  return [{ queryKey, queryHash, state, dehydratedAt: at }];
}

/** A read that no longer fits its schema is left out, and the others come back as outdated. */
export function unpackReads(text: string): PersistedClient {
  const { owner = "", reads = [] } = parseJson(storedReads, text) ?? {};
  return {
    buster: owner,
    timestamp: Date.now(),
    clientState: { mutations: [], queries: reads.flatMap(revive) },
  };
}
