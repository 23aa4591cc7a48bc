import type { DeviceServices } from "../ports/device";
import { forgetAnnounced } from "./announce";

/** Takes a world off the lock screen, the notification list and the app's icon. */
export async function clearDevice({ notifier, widget }: DeviceServices): Promise<void> {
  await Promise.all([widget?.unlink(), notifier?.clear(), forgetAnnounced()]);
}
