import type { EntryKind, KeepsakeEntry } from "@windowsill/shared/keepsake";
import { type Answer, wordsFor } from "@windowsill/shared/rituals";
import { type StoredMoment, viewMoment } from "./momentSeal";
import { type StoredNote, viewNote } from "./noteSeal";
import { type StoredRitual, viewRitual } from "./ritualSeal";
import type { Seat } from "./seats";

/** What an entry's card shows, made from what the seals let the viewer see. */
export type Card<Kind = EntryKind> = Kind extends EntryKind
  ? Omit<Extract<KeepsakeEntry, { kind: Kind }>, "id" | "day">
  : never;

interface Viewer {
  userId: string;
  seat: Seat;
  endedAt: Date | null;
}

export function ritualCard(stored: StoredRitual, viewer: Viewer): Card<"ritual"> {
  const { ritual, revealed } = viewRitual(stored, viewer);
  const { id, type, title, status, prompts } = ritual;
  const onlyPrompt = type === "picks" ? undefined : prompts[0];
  const words = (answer?: Answer | null): string | null =>
    onlyPrompt && answer?.values[0] ? wordsFor(onlyPrompt, answer.values[0]) : null;
  const matched = prompts.flatMap((prompt, index) => {
    const value = revealed?.matches ? revealed.mine.values[index] : undefined;
    return value && value === revealed?.theirs?.values[index] ? wordsFor(prompt, value) : [];
  });
  return {
    kind: "ritual",
    ritualId: id,
    type,
    title,
    seen: status === "seen",
    text: onlyPrompt?.text ?? null,
    mine: words(revealed?.mine),
    theirs: words(revealed?.theirs),
    matched,
  };
}

export function photoCard(stored: StoredMoment, viewer: Viewer, now: Date): Card<"photo"> {
  const { id, prompt, mine, theirs } = viewMoment(stored, viewer.userId, now);
  return { kind: "photo", momentId: id, prompt, mine, theirs };
}

export function noteCard(stored: StoredNote, viewer: Viewer, now: Date): Card<"note"> | null {
  const { id, fromMe, body } = viewNote(stored, viewer, now);
  return body === null ? null : { kind: "note", noteId: id, fromMe, body };
}
