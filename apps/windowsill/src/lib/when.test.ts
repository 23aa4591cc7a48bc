import { afterEach, expect, test, vi } from "vitest";
import { formatDay, formatInstant, formatTime, hourIn } from "./when";

afterEach(() => void vi.unstubAllEnvs());

test.each(["Pacific/Honolulu", "America/Santiago", "Pacific/Kiritimati"])(
  "a day doesn't shift in %s",
  (zone) => {
    vi.stubEnv("TZ", zone);
    expect(formatDay("2027-09-05")).toBe("Sunday 5 September");
  },
);

test("tells another person's time, midnight and half-hour zones included", () => {
  expect(formatTime("2027-06-11T04:30Z", "Asia/Tokyo")).toBe("1:30 pm");
  expect(formatTime("2027-06-10T18:35Z", "Asia/Kolkata")).toBe("12:05 am");
  expect(hourIn("Asia/Kolkata", "2027-06-10T18:35Z")).toBe(0);
});

test("names an instant by the viewer's own calendar", () => {
  vi.stubEnv("TZ", "America/New_York");
  const now = new Date("2027-01-08T03:00Z");
  expect(formatInstant("2027-01-08T06:00Z", now)).toBe("tomorrow at 1:00 am");
  expect(formatInstant("2027-02-15T01:00Z", now)).toBe("14 February at 8:00 pm");
  expect(formatInstant("2028-02-15T01:00Z", now)).toBe("14 February 2028 at 8:00 pm");
});
