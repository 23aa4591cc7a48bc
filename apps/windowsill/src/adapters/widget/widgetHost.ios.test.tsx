import { readFileSync } from "node:fs";
import { ExtensionStorage } from "@bacons/apple-targets";
import { setItemAsync } from "expo-secure-store";
import { startWidget } from "./widgetHost";

jest.mock("expo-constants", () => ({ expoConfig: { extra: { appGroup: "group.test" } } }));

const swift = (name) => readFileSync(`${__dirname}/../../../targets/widget/${name}.swift`, "utf8");
const widget = startWidget("https://windowsill.test");

beforeEach(() => widget.link({ owner: "ana", token: "widget-token" }));

test("leaves the link where the Swift looks for it, readable while the phone is locked", () => {
  const [key, text, options] = setItemAsync.mock.lastCall;
  expect(options).toEqual({
    accessGroup: "group.test",
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
  expect(swift("WidgetLink")).toContain(`Data("${key}".utf8)`);
  const fields = Array.from(
    swift("WidgetLink").matchAll(/let (\w+): String$/gm),
    ([, name]) => name,
  );
  expect(Object.keys(JSON.parse(text))).toEqual(fields);
});

test("unlinking deletes the token and the widget’s last face, then redraws it", async () => {
  const remove = jest.spyOn(ExtensionStorage.prototype, "remove");
  const reload = jest.spyOn(ExtensionStorage, "reloadWidget");
  await widget.unlink();
  expect(await widget.owner()).toBeNull();
  expect(swift("Face")).toContain(`key = "${remove.mock.lastCall[0]}"`);
  expect(reload).toHaveBeenCalledTimes(1);
});
