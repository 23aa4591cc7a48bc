export { KeepsakeScreen as default } from "../../src/screens/keepsake/KeepsakeScreen";
