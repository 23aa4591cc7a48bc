import type { Note } from "@windowsill/shared/notes";

export interface StoredNote {
  id: string;
  userId: string;
  body: string;
  createdAt: Date;
  openAt: Date;
  openedAt: Date | null;
}

interface Viewer {
  userId: string;
  /** When the world closed. A note that was not due by then never falls due. */
  endedAt: Date | null;
}

/** All that a viewer may see of a note. No note's text leaves the server by any other way. */
export function viewNote(note: StoredNote, viewer: Viewer, now: Date): Note {
  const fromMe = note.userId === viewer.userId;
  const opened = !fromMe && note.openedAt !== null;
  const unopened = note.openAt <= (viewer.endedAt ?? now) ? "due" : "sealed";
  return {
    id: note.id,
    fromMe,
    createdAt: note.createdAt.toISOString(),
    openAt: note.openAt.toISOString(),
    state: opened ? "opened" : unopened,
    body: fromMe || opened ? note.body : null,
  };
}
