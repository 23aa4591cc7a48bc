export { MomentScreen as default } from "../../src/screens/moments/MomentScreen";
