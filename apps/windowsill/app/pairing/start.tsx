export { StartScreen as default } from "../../src/screens/pairing/StartScreen";
