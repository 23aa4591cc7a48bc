import { type ReactElement, useState } from "react";
import { NoteForm, type QueuedNote } from "./NoteForm";
import { SentNote } from "./SentNote";

export function NewNoteScreen(): ReactElement {
  const [queued, setQueued] = useState<QueuedNote>();
  if (!queued) return <NoteForm onQueued={setQueued} />;
  return <SentNote note={queued} onWriteAnother={() => setQueued(undefined)} />;
}
