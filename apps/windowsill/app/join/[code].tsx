export { InviteLinkScreen as default } from "../../src/screens/pairing/InviteLinkScreen";
