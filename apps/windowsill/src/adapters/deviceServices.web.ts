import type { DeviceServices } from "../ports/device";

/** A browser has no notifier, widget or crash reporter. */
export function startDeviceServices(_apiUrl: string): DeviceServices {
  return {};
}
