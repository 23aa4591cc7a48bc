import type { QueryKey } from "@tanstack/react-query";
import type { Endpoint } from "@windowsill/shared/endpoint";
import type { AnyArgs, Client, Reply } from "./client";

type ReadArgs = Pick<AnyArgs, "id" | "query">;

/** The key of one read. It also matches, as a filter, every read that says more than it does. */
export function keyOf(endpoint: Endpoint, { id, query }: ReadArgs = {}, paged = false): QueryKey {
  return [endpoint.path, { ...query, ...(id && { id }), ...(paged && { paged }) }];
}

export function readOptions<E extends Endpoint>(
  client: Client,
  endpoint: E,
  args?: ReadArgs,
): { queryKey: QueryKey; queryFn: () => Promise<Reply<E>> } {
  return { queryKey: keyOf(endpoint, args), queryFn: () => client.forward(endpoint, args) };
}
