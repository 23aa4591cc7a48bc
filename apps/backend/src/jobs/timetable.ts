import type { Dependencies } from "../dependencies";
import { announceDueNotes } from "../services/dueNotes";
import { expireMoments } from "../services/momentExpiry";
import { beginNewDays } from "./midnights";
import { removeOrphanedFiles } from "./orphanedFiles";
import { clearStaleRows } from "./staleRows";

/** Does whatever is due by now, so a run that is missed, repeated or cut short does no harm. */
export interface Sweep {
  /** In UTC. */
  cron: string;
  run(deps: Dependencies, stopping: AbortSignal): Promise<void>;
}

export const timetable: Record<string, Sweep> = {
  announce_due_notes: { cron: "* * * * *", run: announceDueNotes },
  expire_moments: { cron: "* * * * *", run: expireMoments },
  // Every zone's midnight falls on a quarter of an hour.
  begin_new_days: { cron: "*/15 * * * *", run: beginNewDays },
  clear_stale_rows: { cron: "7 * * * *", run: clearStaleRows },
  remove_orphaned_files: { cron: "37 3 * * *", run: removeOrphanedFiles },
};
