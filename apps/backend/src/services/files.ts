import { randomUUID } from "node:crypto";
import type { Dependencies } from "../dependencies";
import { describeFailure } from "../lib/failures";
import { Refusal } from "../lib/refusal";
import { type Delivery, receive, type Send } from "./sends";

/** Removes files that no row names any more. The sweep for orphans gets any that resist. */
export async function removeFiles({ media, log }: Dependencies, ids: string[]): Promise<void> {
  for (const id of ids) {
    await media
      .remove(id)
      .catch((error: unknown) => log.warn(describeFailure(error), "file not removed"));
  }
}

export async function readFile({ media }: Dependencies, id: string): Promise<Uint8Array> {
  const bytes = await media.read(id);
  if (!bytes) throw new Refusal("not_found");
  return bytes;
}

/** Like `receive`, for a send with a file. The file is safely stored before `work` names it. */
export async function receiveWithFile<T>(
  send: Send,
  bytes: Uint8Array,
  work: (delivery: Delivery, fileId: string) => Promise<T>,
): Promise<T> {
  const { deps } = send;
  const id = randomUUID();
  let inUse = false;
  try {
    await deps.media.write(id, bytes).catch((error: unknown) => {
      deps.log.error(describeFailure(error), "file not written");
      throw new Refusal("unavailable", "The picture couldn’t be saved just now. Please try again.");
    });
    return await receive(send, (delivery) => {
      delivery.afterCommit.push(() => {
        inUse = true;
      });
      return work(delivery, id);
    });
  } catch (error) {
    // When the database goes quiet, the commit may have happened all the same.
    inUse = !(error instanceof Refusal);
    throw error;
  } finally {
    if (!inUse) await removeFiles(deps, [id]);
  }
}
