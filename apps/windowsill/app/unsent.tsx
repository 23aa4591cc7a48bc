export { UnsentScreen as default } from "../src/screens/unsent/UnsentScreen";
