export { DrawScreen as default } from "../src/screens/draw/DrawScreen";
