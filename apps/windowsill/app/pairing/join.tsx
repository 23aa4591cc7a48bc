export { JoinScreen as default } from "../../src/screens/pairing/JoinScreen";
