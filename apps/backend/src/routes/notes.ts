import { notesApi } from "@windowsill/shared/notes";
import { listNotes } from "../services/noteList";
import { openNote, removeNote, sendNote } from "../services/notes";
import { type Route, route } from "./route";

export const noteRoutes: Route[] = [
  route(notesApi.send, (send, { body }) => sendNote(send, body)),
  route(notesApi.list, (visit, { query }) => listNotes(visit, query)),
  route(notesApi.open, (visit, { id }) => openNote(visit, id)),
  route(notesApi.remove, (visit, { id }) => removeNote(visit, id)),
];
