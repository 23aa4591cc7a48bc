import { type QueryClient, QueryObserver } from "@tanstack/react-query";
import { homeApi } from "@windowsill/shared/home";
import type { Client } from "../api/client";
import { readOptions } from "../api/reads";
import { READ_AGAIN_MS } from "../state/cache";
import { catchUp } from "./catchUp";

const SOONEST_MS = 1000;

/** Keeps Home current on every screen, and turns the day at the couple's midnight. */
export function watchHome(queries: QueryClient, client: Client): () => void {
  const observer = new QueryObserver(queries, {
    ...readOptions(client, homeApi.read),
    refetchInterval: ({ state: { data, error } }) =>
      data && !error
        ? Math.max(SOONEST_MS, Date.parse(data.nextDayAt) - Date.parse(data.now))
        : READ_AGAIN_MS,
  });
  let day = observer.getCurrentResult().data?.ritual.day;
  return observer.subscribe(({ data }) => {
    const turned = day !== undefined && data?.ritual.day !== day;
    day = data?.ritual.day;
    if (turned) void catchUp(queries, "new_day");
  });
}
