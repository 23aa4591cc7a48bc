import type { QueryClient } from "@tanstack/react-query";
import type { Me } from "@windowsill/shared/account";
import type { WorldEvent } from "@windowsill/shared/events";
import { objectsIn } from "../lib/objectsIn";

/** The thing from which an event may have deleted something, and the field that would hold it. */
function lossIn(event: WorldEvent): { id: string; field: string } | null {
  if (event.type === "doodle_deleted") return { id: event.doodleId, field: "imageUrl" };
  if (event.type === "moment_changed") return { id: event.momentId, field: "imageUrl" };
  if (event.type === "line_changed") return { id: event.ritualId, field: "line" };
  return event.type === "note_deleted" ? { id: event.noteId, field: "id" } : null;
}

/** Only open screens read again, so what its author deleted would stay in the other saved reads. */
export function forgetTakenBack(queries: QueryClient, event: WorldEvent): void {
  const loss = lossIn(event);
  if (!loss) return;
  queries.removeQueries({
    type: "inactive",
    predicate({ state }) {
      const copies = objectsIn(state.data).filter((part) => Object.values(part).includes(loss.id));
      return objectsIn(copies).some((part) => part[loss.field]);
    },
  });
}

function erasedPartners({ pastWorlds }: Me): number {
  return pastWorlds.filter(({ partnerName }) => partnerName === null).length;
}

/** The same for a former partner's whole account, of which any read may hold a part. */
export function forgetErasedPartner(queries: QueryClient, before: Me, now: Me): void {
  if (erasedPartners(now) > erasedPartners(before)) queries.removeQueries({ type: "inactive" });
}
