import type { DeviceServices } from "../ports/device";
import { forgetAnnounced } from "./announce";

/** Takes a world off the lock screen, the notification list, the app's icon and its cache. */
export async function clearDevice({
  notifier,
  widget,
  clearPhotoCopies,
}: DeviceServices): Promise<void> {
  await Promise.all([widget?.unlink(), notifier?.clear(), forgetAnnounced(), clearPhotoCopies?.()]);
}
