import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as picker from "expo-image-picker";
import { Linking, Platform } from "react-native";
import { savedImages } from "../../../../../test/phone/imageManipulator";
import { PhotoButtons } from "./PhotoButtons";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => require("../../../../../test/phone/imageManipulator"));

const UNASKED = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };
const onPicked = jest.fn();

const button = (name) => screen.getByRole("button", { name });
const press = (name) => act(async () => fireEvent.press(button(name)));

async function show(permission) {
  picker.getCameraPermissionsAsync.mockResolvedValue(permission);
  picker.getMediaLibraryPermissionsAsync.mockResolvedValue(permission);
  render(<PhotoButtons onPicked={onPicked} />);
  await act(async () => {});
}

test("denied access is explained, and its buttons are off until Settings has been opened", async () => {
  await show(BLOCKED);
  const onIphone = Platform.OS === "ios";
  const steps = onIphone ? /turn on Camera and Photos/ : /choose Permissions and allow Camera\./;
  expect(screen.getByText(steps)).toBeOnTheScreen();
  expect(button("Take a photo")).toBeDisabled();
  expect(
    screen.getByRole("button", { name: "Choose a photo", disabled: onIphone }),
  ).toBeOnTheScreen();

  await press("Open Settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(button("Take a photo")).toBeEnabled();
});

test("saying no to the camera leaves choosing a photo open", async () => {
  await show(UNASKED);
  picker.requestCameraPermissionsAsync.mockResolvedValue(BLOCKED);
  await press("Take a photo");
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  expect(screen.getByText(/^Camera access is off/)).toBeOnTheScreen();
  expect(button("Take a photo")).toBeDisabled();
  expect(button("Choose a photo")).toBeEnabled();
});

test.each([
  ["image/heic", "jpeg"],
  ["image/png", "png"],
])(
  "a chosen %s is resized and re-encoded as %s, with no permission asked",
  async (mimeType, format) => {
    await show(UNASKED);
    const sideways = { uri: "file:///picked", mimeType, width: 4032, height: 3024 };
    picker.launchImageLibraryAsync.mockResolvedValue({ assets: [sideways] });
    await press("Choose a photo");
    expect(savedImages).toEqual([{ from: sideways.uri, format, width: 1200, height: 1600 }]);
    expect(onPicked).toHaveBeenCalledWith({
      uri: expect.stringContaining("edited"),
      type: `image/${format}`,
    });
    expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  },
);
