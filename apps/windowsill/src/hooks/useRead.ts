import {
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";
import { accountApi, type Me } from "@windowsill/shared/account";
import type { Endpoint } from "@windowsill/shared/endpoint";
import { type Home, homeApi } from "@windowsill/shared/home";
import type { z } from "zod";
import type { AnyArgs, Args, Reply } from "../api/client";
import { keyOf, readOptions } from "../api/reads";
import { applyUnsent } from "../sync/applyUnsent";
import { useAccount } from "./useAccount";
import { useUnsent } from "./useUnsent";

type Read = Endpoint & { method: "GET" };
type Page = { nextCursor: string | null };
type Options = { enabled?: boolean; refetchInterval?: number | false };

export function useRead<E extends Read>(
  endpoint: E,
  args?: Args<E>,
  options?: Options,
): UseQueryResult<Reply<E>> {
  const { client } = useAccount();
  return useQuery({ ...readOptions(client, endpoint, args as AnyArgs), ...options });
}

function pagesOf<T>({ pages }: { pages: T[] }): T[] {
  return pages;
}

/** A list that the server gives a page at a time. `data` is the pages so far. */
export function usePages<E extends Read & { response: z.ZodType<Page> }>(
  endpoint: E,
  args?: Args<E>,
): UseInfiniteQueryResult<Reply<E>[]> & { loadMore: () => void } {
  const { client } = useAccount();
  const { query } = (args ?? {}) as AnyArgs;
  const list = useInfiniteQuery({
    queryKey: keyOf(endpoint, { query }, true),
    queryFn: ({ pageParam }) =>
      client.forward(endpoint, { query: { ...query, cursor: pageParam ?? undefined } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page as Page).nextCursor,
    select: pagesOf<Reply<E>>,
  });

  async function loadMore(): Promise<void> {
    if (!list.hasNextPage || list.isFetchingNextPage) return;
    // Asking for a page would cancel a refresh that is under way.
    if (list.isFetching) await list.refetch({ cancelRefetch: false });
    await list.fetchNextPage({ cancelRefetch: false });
  }

  return { ...list, loadMore };
}

export function useMe(): Me {
  const { openedAs } = useAccount();
  return useRead(accountApi.me).data ?? openedAs;
}

/** It never has data for someone who is unpaired. */
export function useHome(): UseQueryResult<Home> {
  const { client, coupleId } = useAccount();
  const unsent = useUnsent();
  return useQuery({
    ...readOptions(client, homeApi.read),
    enabled: coupleId !== null,
    select: (home) => applyUnsent(home, unsent),
  });
}
