export { DoodlesScreen as default } from "../src/screens/doodles/DoodlesScreen";
