export { RitualsScreen as default } from "../src/screens/rituals/RitualsScreen";
