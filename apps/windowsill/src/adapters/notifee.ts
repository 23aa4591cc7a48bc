import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Notification,
  TriggerType,
} from "@notifee/react-native";
import { Platform } from "react-native";
import { createTurns } from "../lib/inTurn";
import type { LocalNotification, Notifier, PlannedNotification } from "../ports/notifier";
import { lightColors } from "../ui/theme";

/** Android reads a notification's text as HTML, and a name may hold anything. */
function literally(text: string): string {
  return Platform.OS === "android" ? text.replace(/&/g, "&amp;").replace(/</g, "&lt;") : text;
}

async function prepare({ key, title, body }: LocalNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: "windowsill",
    name: "Your world",
    importance: AndroidImportance.HIGH,
    sound: "default",
  });
  return {
    id: key,
    title: literally(title),
    body: literally(body),
    ios: { sound: "default" },
    android: {
      channelId,
      smallIcon: "notification_icon",
      color: lightColors.wax,
      onlyAlertOnce: true,
      pressAction: { id: "default" },
    },
  };
}

async function schedule(plan: PlannedNotification[]): Promise<void> {
  await notifee.cancelTriggerNotifications();
  for (const planned of plan) {
    const notification = await prepare(planned);
    // notifee refuses a time that has slipped into the past since it was planned.
    const timestamp = Math.max(planned.at.getTime(), Date.now() + 2000);
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp,
    });
  }
}

async function clear(): Promise<void> {
  await notifee.cancelAllNotifications();
  await notifee.setBadgeCount(0);
}

export function startNotifier(): Notifier {
  // notifee insists on a handler, though a press needs nothing beyond opening the app.
  notifee.onBackgroundEvent(() => Promise.resolve());
  // In turn, or a plan that is half written could outlive a sign-out.
  const inTurn = createTurns();
  return {
    async isAllowed() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async askPermission() {
      await notifee.requestPermission();
    },
    show: (notification) =>
      inTurn(async () => {
        await notifee.displayNotification(await prepare(notification));
      }),
    schedule: (plan) => inTurn(() => schedule(plan)),
    setBadge: (count) => inTurn(() => notifee.setBadgeCount(count)),
    clear: () => inTurn(clear),
  };
}
