export { NoteScreen as default } from "../../src/screens/notes/NoteScreen";
