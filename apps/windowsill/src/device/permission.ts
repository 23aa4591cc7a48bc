import AsyncStorage from "@react-native-async-storage/async-storage";
import type { AppServices } from "../ports/services";

export type NotificationPermission = "unavailable" | "unasked" | "granted" | "denied";

// Android answers "denied" both before and after a refusal, so the asking is remembered here.
const ASKED = "windowsill.notificationsAsked";

export async function readPermission({
  notifier,
  push,
}: AppServices): Promise<NotificationPermission> {
  if (!notifier && !push) return "unavailable";
  if (await notifier?.isAllowed()) return "granted";
  if (!(await AsyncStorage.getItem(ASKED))) return "unasked";
  return notifier ? "denied" : "granted";
}

export async function askOnce(services: AppServices): Promise<void> {
  if ((await readPermission(services)) !== "unasked") return;
  await services.notifier?.askPermission();
  await AsyncStorage.setItem(ASKED, "yes");
}
