import { fireEvent, screen } from "@testing-library/react-native";
import { captureRef } from "react-native-view-shot";
import { requests, serve } from "../../../../../test/phone/cannedServer";
import { savedImages } from "../../../../../test/phone/imageManipulator";
import { openApp } from "../../../../../test/phone/openApp";
import { id, sampleHome } from "../../../../../test/support/sampleReplies";

const mockDrawPath = jest.fn();

jest.mock("expo-image-manipulator", () => require("../../../../../test/phone/imageManipulator"));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(async () => "/tmp/shot.png") }));
jest.mock("react-native-svg", () => {
  const svg = jest.requireActual("react-native-svg");
  function Path(props) {
    mockDrawPath(props.d);
    return <svg.Path {...props} />;
  }
  return { __esModule: true, ...svg, Path };
});

const SIDE = 256;
const CORNER = { x: 20, y: 150 };

async function openCanvas() {
  await openApp("/draw");
  await screen.findByText("For Ben");
  fireEvent(screen.getByTestId("easel"), "layout", {
    nativeEvent: { layout: { width: SIDE, height: 400 } },
  });
  return screen.getByLabelText("Drawing canvas");
}

function touch(canvas, phase, x, y, identifier = 0) {
  const finger = {
    identifier,
    locationX: x,
    locationY: y,
    pageX: x + CORNER.x,
    pageY: y + CORNER.y,
  };
  fireEvent(canvas, `responder${phase}`, { nativeEvent: { ...finger, touches: [finger] } });
}

function dot(canvas, x, y) {
  touch(canvas, "Grant", x, y);
  touch(canvas, "Release", x, y);
}

test("a doodle goes as a 512 × 512 PNG, and is confirmed only by the server", async () => {
  dot(await openCanvas(), 64, 128);
  expect(mockDrawPath).toHaveBeenCalledWith("M256 512l0.1 0");
  fireEvent.press(screen.getByText("Send"));

  await screen.findByText("Waiting to send");
  expect(captureRef).toHaveBeenCalledWith(expect.anything(), { format: "png" });
  expect(savedImages).toMatchObject([
    { from: "file:///tmp/shot.png", format: "png", width: 512, height: 512 },
  ]);
  expect(screen.queryByText("Saved for Ben")).toBeNull();

  const doodle = {
    id: id(9),
    imageUrl: "/doodles/9/image",
    fromMe: true,
    createdAt: sampleHome().now,
  };
  serve({ "POST /doodles": doodle });
  fireEvent.press(screen.getByText("Try again"));
  await screen.findByText("Saved for Ben");
  const tries = requests.filter(({ route }) => route === "POST /doodles");
  expect(new Set(tries.map(({ headers }) => headers["Idempotency-Key"])).size).toBe(1);
});

test("a frame draws only the stroke under the first finger, however many came before", async () => {
  const canvas = await openCanvas();
  for (let drawn = 0; drawn < 20; drawn++) dot(canvas, drawn, 10);
  touch(canvas, "Grant", 0, 0);
  mockDrawPath.mockClear();
  touch(canvas, "Move", 200, 200, 1);
  touch(canvas, "Move", 10, 0);
  expect(mockDrawPath.mock.calls).toEqual([["M0 0q0 0 20 0l20 0"]]);
});
