import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Alert } from "@windowsill/shared/alerts";
import { createTurns } from "../lib/inTurn";
import type { LocalNotification, Notifier } from "../ports/notifier";
import { notificationOf } from "./unseen";

const ANNOUNCED = "windowsill.announced";
const REMEMBERED = 500;

const inTurn = createTurns();

function forEachNew(
  alerts: Alert[],
  show?: (notification: LocalNotification) => Promise<void>,
): Promise<void> {
  return inTurn(async () => {
    const keys = (await AsyncStorage.getItem(ANNOUNCED))?.split(" ") ?? [];
    for (const notification of alerts.map(notificationOf)) {
      if (keys.includes(notification.key)) continue;
      await show?.(notification);
      keys.push(notification.key);
      await AsyncStorage.setItem(ANNOUNCED, keys.slice(-REMEMBERED).join(" "));
    }
  });
}

/** Shows each alert, unless this phone has told of it already. */
export function announce(notifier: Notifier, alerts: Alert[]): Promise<void> {
  return forEachNew(alerts, (notification) => notifier.show(notification));
}

/** For alerts that a push or the open app has shown. */
export function markAnnounced(alerts: Alert[]): Promise<void> {
  return forEachNew(alerts);
}

export function forgetAnnounced(): Promise<void> {
  return inTurn(() => AsyncStorage.removeItem(ANNOUNCED));
}
