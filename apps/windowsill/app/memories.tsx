export { MemoriesScreen as default } from "../src/screens/keepsake/MemoriesScreen";
