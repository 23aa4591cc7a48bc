export { RitualScreen as default } from "../../src/screens/ritual/RitualScreen";
