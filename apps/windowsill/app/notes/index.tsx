export { NotesScreen as default } from "../../src/screens/notes/NotesScreen";
