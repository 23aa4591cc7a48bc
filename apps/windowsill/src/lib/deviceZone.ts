import { getCalendars } from "expo-localization";

export function deviceZone(): string {
  return getCalendars()[0]?.timeZone ?? "UTC";
}
