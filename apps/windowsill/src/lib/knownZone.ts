import { isTimeZone } from "@windowsill/shared/fields";

const renamed = [
  ["America/Argentina/Buenos_Aires", "America/Buenos_Aires"],
  ["America/Indiana/Indianapolis", "America/Indianapolis"],
  ["America/Los_Angeles", "US/Pacific"],
  ["America/Denver", "US/Mountain"],
  ["America/Chicago", "US/Central"],
  ["America/New_York", "US/Eastern"],
  ["Asia/Ho_Chi_Minh", "Asia/Saigon"],
  ["Asia/Kathmandu", "Asia/Katmandu"],
  ["Asia/Kolkata", "Asia/Calcutta"],
  ["Asia/Yangon", "Asia/Rangoon"],
  ["Europe/Kyiv", "Europe/Kiev"],
];

/** This device's name for a zone. Hermes throws on any name that its system doesn't list. */
export function knownZone(zone: string): string | undefined {
  return (renamed.find((names) => names.includes(zone)) ?? [zone]).find(isTimeZone);
}
