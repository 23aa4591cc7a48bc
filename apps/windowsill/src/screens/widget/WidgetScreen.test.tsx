import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { openApp } from "../../../../../test/phone/openApp";
import { id, sampleHome } from "../../../../../test/support/sampleReplies";

test("shows a heart with the plant’s stage, and this phone’s steps only", async () => {
  await openApp("/widget");
  await screen.findByLabelText("Widget preview: a heart. A sprout");
  const step = Platform.OS === "ios" ? /tap Customise/ : /Tap Widgets/;
  expect(screen.getByText(step)).toBeOnTheScreen();
  expect(screen.queryByText("iPhone")).toBeNull();
});

test("previews the partner’s doodle", async () => {
  const doodle = { id: id(9), imageUrl: `/doodles/${id(9)}/image`, createdAt: sampleHome().now };
  const replies = {
    "GET /home": sampleHome({ doodle }),
    [`GET ${doodle.imageUrl}`]: new Uint8Array([137, 80, 78, 71]),
  };
  await openApp("/widget", { replies });
  expect(await screen.findByLabelText("Widget preview: Ben’s latest doodle")).toBeOnTheScreen();
});
