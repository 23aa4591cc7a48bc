export { OldWorldScreen as default } from "../../src/screens/keepsake/OldWorldScreen";
