import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { livedInWorld, openMoment } from "./livedInWorld";
import { openApp } from "./openApp";
import { press } from "./steps";

jest.mock("../../apps/windowsill/src/adapters/photoPicker", () => ({
  findDenied: async () => ({ camera: false, photos: false }),
  pickPhoto: async () => ({ uri: "file:///sky.jpg", type: "image/jpeg" }),
}));

const handlers = new Set();
jest.spyOn(BackHandler, "addEventListener").mockImplementation((_event, handler) => {
  handlers.add(handler);
  return { remove: () => handlers.delete(handler) };
});

/** Android asks the newest handler first, and leaves the app if none takes the press. */
async function pressBack() {
  const taken = await act(async () => [...handlers].reverse().some((handler) => handler()));
  return taken ? "stayed" : "left";
}

test("back steps out of a sign-in form, and then out of the app", async () => {
  await openApp("/sign-in", { signedIn: false });
  await press("Use a password");
  expect(await pressBack()).toBe("stayed");
  expect(screen.getByText("Email me a code")).toBeOnTheScreen();
  expect(await pressBack()).toBe("left");
});

test("back leads from a chosen photo to its moment, and from there to the list", async () => {
  await openApp("/moments", { replies: livedInWorld });
  await press("Add your photo");
  await press("Choose a photo");
  await screen.findByText("Send this photo");

  await pressBack();
  expect(screen.getByText(openMoment.prompt)).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByText("Photo moments")).toBeOnTheScreen();
});

test("back leads Home from a screen that the widget opened", async () => {
  await openApp("/draw", { replies: livedInWorld });
  await screen.findByText("For Ben");
  expect(await pressBack()).toBe("stayed");
  expect(await screen.findByText("Ana & Ben")).toBeOnTheScreen();
  expect(await pressBack()).toBe("left");
});
