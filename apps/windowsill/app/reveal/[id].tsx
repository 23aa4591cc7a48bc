export { RevealScreen as default } from "../../src/screens/reveal/RevealScreen";
