import notifee from "@notifee/react-native";
import validateNotification from "@notifee/react-native/dist/validators/validateNotification";
import validateTrigger from "@notifee/react-native/dist/validators/validateTrigger";
import { alertFrom } from "@windowsill/shared/alerts";
import { BackgroundTaskResult } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import { apiUrl, goOffline, refusal, serve } from "../../../../test/phone/cannedServer";
import { id, sampleHome, sampleMe, sampleNotice } from "../../../../test/support/sampleReplies";
import { markAnnounced } from "../device/announce";
import { startDeviceServices } from "./deviceServices";
import { tokenVault } from "./tokenVault";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("./widget/widgetHost", () => ({
  startWidget: () => ({ reload: jest.fn(), unlink: jest.fn() }),
}));

const { notifier, widget, crashes } = startDeviceServices(apiUrl);
const [, refresh] = defineTask.mock.lastCall;
const notices = [sampleNotice("nudge", 5), sampleNotice("doodle", 6)];
const shown = () =>
  notifee.displayNotification.mock.calls.map(([each]) => validateNotification(each).body);

beforeEach(async () => {
  await tokenVault.write("session-token");
  serve({
    "GET /me": sampleMe(),
    "GET /home": sampleHome({ notices }),
    "GET /notes": { now: sampleHome().now, notes: [], nextCursor: null },
  });
});

test("there is no crash reporter unless Firebase is configured", () => {
  expect(crashes).toBeUndefined();
});

describe("the notifier", () => {
  test("shows a name as it was typed", async () => {
    await notifier.show({ key: "k", title: "Windowsill", body: "<b> & co" });
    expect(shown()).toEqual([Platform.OS === "android" ? "&lt;b> &amp; co" : "<b> & co"]);
  });

  test("still schedules something whose time has just come", async () => {
    await notifier.schedule([{ key: "k", title: "Windowsill", body: "Hello", at: new Date() }]);
    const [[notification, trigger]] = notifee.createTriggerNotification.mock.calls;
    expect(validateNotification(notification).id).toBe("k");
    expect(() => validateTrigger(trigger)).not.toThrow();
  });
});

describe("the background refresh", () => {
  test("tells of each unseen thing once, and renews the badge and the widget", async () => {
    expect(await refresh()).toBe(BackgroundTaskResult.Success);
    await refresh();
    expect(shown()).toEqual(["Ben is thinking of you.", "Ben drew you something."]);
    expect(notifee.setBadgeCount).toHaveBeenLastCalledWith(2);
    expect(widget.reload).toHaveBeenCalled();
  });

  test("leaves out what a push has shown, and what is muted", async () => {
    await markAnnounced([alertFrom("Ben", "nudge", id(5))]);
    serve({ "GET /me": sampleMe({ mutedTopics: ["doodles"] }) });
    expect(await refresh()).toBe(BackgroundTaskResult.Success);
    expect(shown()).toEqual([]);
  });

  test("says nothing if the person signed out meanwhile", async () => {
    serve({ "GET /me": () => tokenVault.clear().then(() => sampleMe()) });
    await refresh();
    expect(shown()).toEqual([]);
  });

  test.each(["signed_out", "no_world"])("clears the device on %s", async (code) => {
    serve({ "GET /home": refusal(code) });
    await refresh();
    expect(widget.unlink).toHaveBeenCalled();
    expect(notifee.cancelAllNotifications).toHaveBeenCalled();
  });

  test("clears nothing while offline", async () => {
    goOffline();
    expect(await refresh()).toBe(BackgroundTaskResult.Failed);
    expect(widget.unlink).not.toHaveBeenCalled();
  });
});
