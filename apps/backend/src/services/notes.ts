import { randomUUID } from "node:crypto";
import type { Parsed } from "@windowsill/shared/endpoint";
import type { Note, notesApi } from "@windowsill/shared/notes";
import { addYears } from "date-fns/addYears";
import { and, eq, isNull } from "drizzle-orm";
import { prepared, preparedInsert, type Slots } from "../db/prepared";
import { notes } from "../db/schema/gifts";
import { timeMade } from "../domain/calendar";
import { type StoredNote, viewNote } from "../domain/noteSeal";
import { otherSeat } from "../domain/seats";
import { Refusal } from "../lib/refusal";
import { withWorld } from "./access";
import { recordAction } from "./actions";
import { alertPartner, announce, type Change, changeWorld } from "./change";
import { leaveNotice, withdrawNotice } from "./notices";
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

const findNextDue = prepared(
  (db, { coupleId, authorId }: Slots<{ coupleId: string; authorId: string }>) =>
    db
      .select({ id: notes.id, at: notes.openAt })
      .from(notes)
      .where(and(eq(notes.coupleId, coupleId), eq(notes.userId, authorId), isNull(notes.openedAt)))
      .orderBy(notes.openAt)
      .limit(1),
);

/** Sets the recipient's badge for the time at which this author's next unopened note is due. */
async function flagNextDue(change: Change, authorId: string): Promise<void> {
  const { tx, world, userId } = change;
  const [next] = await findNextDue(tx, { coupleId: world.id, authorId });
  const seat = authorId === userId ? otherSeat(world.seat) : world.seat;
  if (next) await leaveNotice(change, { kind: "note_due", seat, ...next });
}

async function clearBadgesOf(change: Change, { id, userId }: StoredNote): Promise<void> {
  await withdrawNotice(change, "note", id);
  await withdrawNotice(change, "note_due", id);
  await flagNextDue(change, userId);
}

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
    await insertNote(tx, {
      id,
      coupleId: world.id,
      userId,
      body: note.body,
      openAt,
      createdAt: timeMade(now, send.envelope.waitedSeconds),
    });
    await leaveNotice(delivery, { kind: "note", id });
    await recordAction(delivery, "note");
    await flagNextDue(delivery, userId);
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
    await remember(change.tx, { coupleId: world.id, kind: "note", refId: id, day: world.today });
    await clearBadgesOf(change, stored);
  });
  return viewNote({ ...stored, openedAt: now }, world, now);
}

export async function removeNote(visit: Visit, id: string): Promise<void> {
  const [note, world] = await withWorld(visit, await findNote(visit.deps.db, { id }));
  if (note.userId !== visit.userId) throw new Refusal("not_yours");
  await changeWorld(visit, world, async (change) => {
    const { tx } = change;
    await deleteNote(tx, { id });
    await forget(tx, { refId: id });
    await clearBadgesOf(change, note);
    announce(change, { type: "note_deleted", noteId: id });
  });
}
