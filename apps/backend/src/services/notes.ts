import { randomUUID } from "node:crypto";
import type { Parsed } from "@windowsill/shared/endpoint";
import type { Note, notesApi } from "@windowsill/shared/notes";
import { addYears } from "date-fns/addYears";
import { and, eq, isNull } from "drizzle-orm";
import { prepared, preparedInsert, type Slots } from "../db/prepared";
import { notes } from "../db/schema/gifts";
import { viewNote } from "../domain/noteSeal";
import { Refusal } from "../lib/refusal";
import { withWorld } from "./access";
import { recordAction } from "./actions";
import { alertPartner, announce, changeWorld } from "./change";
import { leaveNotice, withdrawNotices } from "./notices";
import { forget, remember } from "./remember";
import { receive, type Send } from "./sends";
import type { Visit } from "./visit";

const FURTHEST_YEARS = 100;
// A queued send also spends time on the network, which the phone can't count.
const TRANSIT_SECONDS = 60;

const insertNote = preparedInsert(notes, [
  "id",
  "coupleId",
  "userId",
  "body",
  "openAt",
  "createdAt",
]);

const findNote = prepared((db, { id }: Slots<{ id: string }>) =>
  db.select().from(notes).where(eq(notes.id, id)),
);

const markOpened = prepared((db, { id, now }: Slots<{ id: string; now: Date }>) =>
  db
    .update(notes)
    .set({ openedAt: now, announced: true })
    .where(and(eq(notes.id, id), isNull(notes.openedAt)))
    .returning({ id: notes.id }),
);

const deleteNote = prepared((db, { id }: Slots<{ id: string }>) =>
  db.delete(notes).where(eq(notes.id, id)),
);

function refuseUnlessFuture(openAt: Date, { now, envelope }: Send): void {
  const secondsAgo = envelope.waitedSeconds && envelope.waitedSeconds + TRANSIT_SECONDS;
  if (+openAt <= +now - secondsAgo * 1000) {
    throw new Refusal("bad_input", "The open time must be in the future.");
  }
  if (openAt > addYears(now, FURTHEST_YEARS)) {
    throw new Refusal("bad_input", `The open time can be up to ${FURTHEST_YEARS} years away.`);
  }
}

export function sendNote(
  send: Send,
  note: Parsed<typeof notesApi.send, "body">,
): Promise<{ id: string }> {
  return receive(send, async (delivery) => {
    const { tx, world, userId, now } = delivery;
    const id = randomUUID();
    const openAt = new Date(note.openAt);
    refuseUnlessFuture(openAt, send);
    await Promise.all([
      insertNote(tx, { id, coupleId: world.id, userId, body: note.body, openAt, createdAt: now }),
      leaveNotice(delivery, { kind: "note", refId: id }),
      leaveNotice(delivery, { kind: "note_due", refId: id, at: openAt }),
      recordAction(delivery, "note"),
    ]);
    announce(delivery, { type: "note_sealed", noteId: id });
    alertPartner(delivery, "note", id);
    return { id };
  });
}

export async function openNote(visit: Visit, id: string): Promise<Note> {
  const { now } = visit;
  const [stored, world] = await withWorld(visit, await findNote(visit.deps.db, { id }));
  const note = viewNote(stored, world, now);
  if (note.state === "sealed") throw new Refusal("sealed", "This note is still sealed.");
  if (note.body !== null) return note;

  await changeWorld(visit, world, async (change) => {
    const [firstOpening] = await markOpened(change.tx, { id, now });
    if (!firstOpening) return;
    await Promise.all([
      remember(change.tx, { coupleId: world.id, kind: "note", refId: id, day: world.today }),
      withdrawNotices(change, id),
    ]);
  });
  return viewNote({ ...stored, openedAt: now }, world, now);
}

export async function removeNote(visit: Visit, id: string): Promise<void> {
  const [note, world] = await withWorld(visit, await findNote(visit.deps.db, { id }));
  if (note.userId !== visit.userId) throw new Refusal("not_yours");
  await changeWorld(visit, world, async (change) => {
    const { tx } = change;
    await Promise.all([
      deleteNote(tx, { id }),
      forget(tx, { refId: id }),
      withdrawNotices(change, id),
    ]);
    announce(change, { type: "note_deleted", noteId: id });
  });
}
