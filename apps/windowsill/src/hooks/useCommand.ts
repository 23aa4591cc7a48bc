import type { Endpoint } from "@windowsill/shared/endpoint";
import type { AnyArgs, Args, Optionally, Reply } from "../api/client";
import { absorbWrite } from "../sync/catchUp";
import { useAccount } from "./useAccount";
import { type Task, useTask } from "./useTask";

/** A write that needs a connection. It is done once the reads that show it have caught up. */
export function useCommand<E extends Endpoint>(endpoint: E): Task<Optionally<Args<E>>, Reply<E>> {
  const { client, queries } = useAccount();
  return useTask<Optionally<Args<E>>, Reply<E>>(async (...input): Promise<Reply<E>> => {
    const args = input[0] as AnyArgs | undefined;
    const reply = await client.forward(endpoint, args);
    await absorbWrite(queries, endpoint, args?.id, reply);
    return reply;
  });
}
