import { afterEach, expect, test, vi } from "vitest";
import { formatTime, formatTimeAway } from "./when";

const NOON = "2027-01-08T12:00Z";

afterEach(() => void vi.unstubAllGlobals());

function onPhoneWithout(zone) {
  class DateTimeFormat extends Intl.DateTimeFormat {
    constructor(locale, options) {
      if (options.timeZone === zone) throw new RangeError("Invalid timezone name!");
      super(locale, options);
    }
  }
  vi.stubGlobal("Intl", { DateTimeFormat });
}

test.each([
  ["Europe/Kyiv", "2:00 pm"],
  ["Asia/Kolkata", "5:30 pm"],
  ["Asia/Calcutta", "5:30 pm"],
  ["US/Pacific", "4:00 am"],
])("a phone that lists %s under another name still tells its time", (zone, time) => {
  onPhoneWithout(zone);
  expect(formatTime(NOON, zone)).toBe(time);
});

test("a zone newer than the phone has no time shown", () => {
  onPhoneWithout("America/Ciudad_Juarez");
  expect(formatTimeAway(NOON, "America/Ciudad_Juarez")).toBeNull();
});
