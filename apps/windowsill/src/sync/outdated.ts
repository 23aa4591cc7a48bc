import { accountApi } from "@windowsill/shared/account";
import { datesApi } from "@windowsill/shared/dates";
import { doodlesApi } from "@windowsill/shared/doodles";
import type { Endpoint } from "@windowsill/shared/endpoint";
import type { WorldEvent } from "@windowsill/shared/events";
import { homeApi } from "@windowsill/shared/home";
import { keepsakeApi } from "@windowsill/shared/keepsake";
import { momentsApi } from "@windowsill/shared/moments";
import { notesApi } from "@windowsill/shared/notes";
import { nudgesApi } from "@windowsill/shared/nudges";
import { pairingApi } from "@windowsill/shared/pairing";
import { ritualsApi } from "@windowsill/shared/rituals";

/** An event from the socket, a write that the server accepted, or the couple's midnight. */
export type Change = WorldEvent["type"] | Endpoint | "new_day";

const home = homeApi.read;
const keepsake = Object.values(keepsakeApi);
// Anything that grows the plant can also bring a bloom or a milestone.
const growth = [home, ...keepsake, datesApi.list];
const rituals = [ritualsApi.read, ritualsApi.list, ritualsApi.reveal];
const moments = [momentsApi.list, momentsApi.read];
const account = [accountApi.me, accountApi.devices];
const everything = [...account, ...growth, ...rituals, ...moments, doodlesApi.list, notesApi.list];

/** `shownIn` are the reads that show the change itself; `also` are those that it only touches. */
type Row = { changes: Change[]; shownIn: Endpoint[]; also?: Endpoint[] };

const table: Row[] = [
  {
    changes: ["ready", "refetch", "world_changed", "world_ended", pairingApi.setTimezone],
    shownIn: everything,
  },
  {
    changes: [
      "partner_joined",
      pairingApi.start,
      pairingApi.renewCode,
      pairingApi.join,
      pairingApi.leave,
    ],
    shownIn: [accountApi.me],
  },
  { changes: [accountApi.setPassword, accountApi.signOutElsewhere], shownIn: account },
  { changes: [accountApi.update], shownIn: [], also: [home] },
  { changes: ["new_day"], shownIn: [ritualsApi.list, datesApi.list, ...keepsake] },
  { changes: ["plant_grew", "nudge_sent", homeApi.tapPlant, nudgesApi.send], shownIn: growth },
  { changes: [homeApi.dismiss], shownIn: [home] },
  {
    changes: ["ritual_played", "ritual_revealed", ritualsApi.answer, ritualsApi.markSeen],
    shownIn: [...growth, ...rituals],
  },
  { changes: ["line_changed", ritualsApi.setLine], shownIn: [ritualsApi.reveal] },
  {
    changes: ["doodle_confirmed", "doodle_deleted", doodlesApi.send, doodlesApi.remove],
    shownIn: [doodlesApi.list],
    also: growth,
  },
  {
    changes: [
      "note_sealed",
      "note_due",
      "note_deleted",
      notesApi.send,
      notesApi.open,
      notesApi.remove,
    ],
    shownIn: [notesApi.list],
    also: growth,
  },
  {
    changes: [
      "moment_started",
      "moment_changed",
      "moment_revealed",
      momentsApi.start,
      momentsApi.postPhoto,
      momentsApi.removePhoto,
    ],
    shownIn: moments,
    also: growth,
  },
  {
    changes: ["dates_changed", datesApi.add, datesApi.edit, datesApi.remove],
    shownIn: [datesApi.list],
  },
];

export function readsOutdatedBy(change: Change): { shownIn: Endpoint[]; also: Endpoint[] } {
  const { shownIn = [], also = [] } = table.find((row) => row.changes.includes(change)) ?? {};
  return { shownIn, also };
}
