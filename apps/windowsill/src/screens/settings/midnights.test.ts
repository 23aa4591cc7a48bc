import { expect, test } from "vitest";
import { midnightsFor } from "./midnights";

const NOON = "2027-03-01T12:00:00Z";

function midnights({ mine, theirs, ours = mine, now = NOON }) {
  const home = { timezone: ours, partner: { name: "Sam", timezone: theirs } };
  return midnightsFor(home, mine, new Date(now));
}

test("each midnight is given in the viewer’s time", () => {
  expect(midnights({ mine: "America/Los_Angeles", theirs: "Asia/Kolkata" })).toMatchObject([
    { title: "Your midnight", detail: "Los Angeles · 12:00 am for you", chosen: true },
    { title: "Sam’s midnight", detail: "Kolkata · 10:30 am for you", chosen: false },
  ]);
});

test("a couple who travel together can keep the midnight that they left", () => {
  const away = midnights({ mine: "Asia/Tokyo", theirs: "Asia/Tokyo", ours: "Europe/London" });
  expect(away).toMatchObject([
    { title: "Midnight for you both", chosen: false },
    { title: "Midnight back home", detail: "London · 9:00 am for you", chosen: true },
  ]);
});

test.each([
  ["a long day", "America/New_York", "2027-11-07T04:30:00Z", "5:00 am"],
  ["a short day", "America/New_York", "2027-03-14T05:30:00Z", "4:00 am"],
  ["a day with no 00:00", "America/Santiago", "2027-09-04T15:00:00Z", "4:00 am"],
])("allows for %s", (_case, theirs, now, time) => {
  expect(midnights({ mine: "UTC", theirs, now })[1].detail).toContain(time);
});
