export { WidgetScreen as default } from "../src/screens/widget/WidgetScreen";
