import { fireEventAsync, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { openApp } from "../../../../../test/phone/openApp";
import { sampleMe } from "../../../../../test/support/sampleReplies";

const press = async (name) => fireEventAsync.press(await screen.findByRole("button", { name }));

test("a refused permission brings the tip, which opens the phone’s settings", async () => {
  const quiet = async () => undefined;
  const notifier = {
    isAllowed: async () => false,
    askPermission: quiet,
    schedule: quiet,
    setBadge: quiet,
    clear: quiet,
  };
  await openApp("/settings", { services: { notifier } });
  await press("Allow notifications");
  await press("Open phone settings");
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("someone with no e-mail address has no password, and can restore a purchase", async () => {
  const billing = { restore: async () => [{ productId: "keepsake" }] };
  const replies = { "GET /me": sampleMe({ email: null }) };
  await openApp("/account", { replies, services: { billing } });
  await press("Restore purchases");
  expect(await screen.findByText("1 purchase restored.")).toBeOnTheScreen();
  expect(screen.queryByText(/password/)).toBeNull();
});
