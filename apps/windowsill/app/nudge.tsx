export { NudgeScreen as default } from "../src/screens/nudge/NudgeScreen";
