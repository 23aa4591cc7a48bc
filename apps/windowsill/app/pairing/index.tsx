export { PairingScreen as default } from "../../src/screens/pairing/PairingScreen";
