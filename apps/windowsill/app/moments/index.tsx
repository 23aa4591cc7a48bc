export { MomentsScreen as default } from "../../src/screens/moments/MomentsScreen";
