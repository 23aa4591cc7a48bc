import { getCalendars } from "expo-localization";

/** Only the server can check it: Hermes on iOS refuses some names that the phone itself gives. */
export function deviceZone(): string {
  return getCalendars()[0]?.timeZone ?? "UTC";
}
