import { AppRegistry, NativeModules } from "react-native";
import {
  apiUrl,
  goOffline,
  refusal,
  requests,
  serve,
} from "../../../../../test/phone/cannedServer";
import { id } from "../../../../../test/support/sampleReplies";

const placed = { widgetName: "Doodle", widgetId: 1, width: 160, height: 180 };
const launcher = { getWidgetInfo: jest.fn(async () => [placed]), drawWidgetById: jest.fn() };
NativeModules.AndroidWidget = launcher;
const registered = jest.spyOn(AppRegistry, "registerHeadlessTask");
const widget = require("./widgetHost").startWidget(apiUrl);
const headlessTask = registered.mock.lastCall[1]();

const imageUrl = `/widget/doodles/${id(9)}`;
const png = new Uint8Array([137, 80, 78, 71]);
const doodle = [{ image: { uri: "data:image/png;base64,iVBORw==" } }, { text: "From Ben" }];
const heartWith = (text) => [{ svgString: expect.stringContaining("<path") }, { text }];

const update = (widgetAction = "WIDGET_UPDATE") => headlessTask({ ...placed, widgetAction });
const drawn = () => launcher.drawWidgetById.mock.lastCall[0].light;
const shown = () => drawn().children.map(({ props }) => props);

beforeEach(async () => {
  await widget.unlink();
  await widget.link({ owner: "ana", token: "widget-token" });
  serve({
    "GET /widget": { stage: "sprout", caption: "From Ben", doodle: { id: id(9), imageUrl } },
    [`GET ${imageUrl}`]: png,
  });
});

test("draws the doodle on a light ground, with a tap that opens Draw", async () => {
  await update("WIDGET_ADDED");
  expect(shown()).toMatchObject(doodle);
  expect(drawn().props).toMatchObject({
    backgroundColor: "#FBF6EE",
    clickAction: "OPEN_URI",
    clickActionData: { uri: "windowsill://draw" },
  });
});

test("downloads a doodle once, with the widget’s own token", async () => {
  await update();
  await widget.reload();
  expect(requests.filter(({ route }) => route.endsWith(imageUrl))).toMatchObject([
    { headers: { Authorization: "Bearer widget-token" } },
  ]);
});

test("falls back to a heart with the plant’s stage", async () => {
  await update();
  serve({ "GET /widget": { stage: "sprout", caption: "A sprout", doodle: null } });
  await update();
  expect(shown()).toMatchObject(heartWith("A sprout"));
});

test("keeps the last doodle while offline", async () => {
  await update();
  goOffline();
  await update();
  expect(shown()).toMatchObject(doodle);
});

test("clears for good on a 401", async () => {
  await update();
  serve({ "GET /widget": refusal("signed_out") });
  await update();
  expect(shown()).toMatchObject(heartWith("Windowsill"));
  goOffline();
  await update();
  expect(shown()).toMatchObject(heartWith("Windowsill"));
});

test("a doodle that arrives after a sign-out is not drawn", async () => {
  serve({ [`GET ${imageUrl}`]: () => widget.unlink().then(() => png) });
  await update();
  expect(shown()).toMatchObject(heartWith("Windowsill"));
});

test("one world’s doodle never shows in the next", async () => {
  await update();
  goOffline();
  await widget.link({ owner: "someone else", token: "another-token" });
  await update();
  expect(shown()).toMatchObject(heartWith("Windowsill"));
});

test("asks the server nothing while no widget is placed", async () => {
  launcher.getWidgetInfo.mockResolvedValueOnce([]);
  await widget.reload();
  expect(requests).toEqual([]);
});
