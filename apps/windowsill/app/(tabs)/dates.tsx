export { DatesScreen as default } from "../../src/screens/dates/DatesScreen";
