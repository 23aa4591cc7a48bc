import { idSchema } from "@windowsill/shared/fields";
import { subHours } from "date-fns/subHours";
import { missingIds } from "../db/missingIds";
import { doodles, photos } from "../db/schema/gifts";
import { installation } from "../db/schema/installation";
import type { Dependencies } from "../dependencies";
import { removeFiles } from "../services/files";

/**
 * Removes files that no row names. A new one may belong to a send that is still under way, and one
 * older than the database to a database that has yet to be restored.
 */
export async function removeOrphanedFiles(
  deps: Dependencies,
  stopping: AbortSignal,
): Promise<void> {
  const [installed] = await deps.db.select().from(installation);
  if (!installed) return;
  // Files are dated by the system's clock, not by the one that was handed in.
  for await (const names of deps.media.listWritten(installed.createdAt, subHours(new Date(), 1))) {
    if (stopping.aborted) return;
    const ids = names.filter((name) => idSchema.safeParse(name).success);
    await removeFiles(deps, await missingIds(deps.db, ids, [doodles.id, photos.id]));
  }
}
