import type { Note } from "@windowsill/shared/notes";

/** A countdown ends without a new read, except in a closed world, where nothing falls due. */
export function stateAt(note: Note, now: Date, worldClosed: boolean): Note["state"] {
  const fellDue = note.state === "sealed" && !worldClosed && new Date(note.openAt) <= now;
  return fellDue ? "due" : note.state;
}
