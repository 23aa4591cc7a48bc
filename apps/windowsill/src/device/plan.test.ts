import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { id, sampleHome, sampleRitual } from "../../../../test/support/sampleReplies";
import { planNotifications, playedUntil } from "./plan";

beforeAll(() => void vi.stubEnv("TZ", "America/New_York"));
afterAll(() => void vi.unstubAllEnvs());

const morning = new Date("2027-11-05T09:00:00-04:00");

function plan({ reminderHour = null, mutedTopics = [], ...changes }) {
  const usual = { partnerName: "Ben", playedUntil: null, notes: [], serverNow: morning };
  return planNotifications({ ...usual, me: { reminderHour, mutedTopics }, ...changes }, morning);
}

const times = (planned) => planned.map(({ at }) => at.toISOString().slice(5, 16));

describe("the daily reminder", () => {
  test("is off until an hour is chosen, and midnight is an hour", () => {
    expect(plan({})).toEqual([]);
    expect(times(plan({ reminderHour: 0 }))[0]).toBe("11-06T04:00");
  });

  test("comes once a day for a week, in the same words and at the same hour as clocks change", () => {
    const week = plan({ reminderHour: 18 });
    expect(times(week).slice(0, 3)).toEqual(["11-05T22:00", "11-06T22:00", "11-07T23:00"]);
    expect(new Set(week.map(({ key }) => key)).size).toBe(7);
    expect(new Set(week.map(({ body }) => body)).size).toBe(1);
  });

  test("is skipped once played, until the couple’s next day begins", () => {
    const first = (playedUntil) => times(plan({ reminderHour: 18, playedUntil }))[0];
    expect(first("2027-11-06T00:00:00-04:00")).toBe("11-06T22:00");
    expect(first("2027-11-06T00:00:00+09:00")).toBe("11-05T22:00");
  });

  test.each([
    ["unplayed", false, false],
    ["partner_played", false, false],
    ["unplayed", true, true],
    ["waiting", false, true],
    ["seen", false, true],
  ])("a ritual that is %s, with a queued answer: %s, is played: %s", (status, queued, played) => {
    const home = sampleHome({ ritual: sampleRitual({ status }) });
    expect(playedUntil(home, queued)).toBe(played ? home.nextDayAt : null);
  });
});

describe("sealed notes", () => {
  const note = { id: id(5), fromMe: false, state: "sealed", openAt: "2027-11-05T15:00:00Z" };

  test("each one received is told of at its open time, under the key that its push has", () => {
    const notes = [note, { ...note, fromMe: true }, { ...note, state: "due" }];
    expect(plan({ notes })).toMatchObject([
      { key: `note_due:${id(5)}`, at: new Date(note.openAt) },
    ]);
  });

  test("the time follows the server’s clock when the phone’s runs fast", () => {
    const serverNow = new Date("2027-11-05T08:50:00-04:00");
    expect(times(plan({ notes: [note], serverNow }))).toEqual(["11-05T15:10"]);
  });

  test("muting notes silences them", () => {
    expect(plan({ notes: [note], mutedTopics: ["notes"] })).toEqual([]);
  });

  test("of more than a phone can hold, the soonest are kept", () => {
    const notes = Array.from({ length: 70 }, (_, n) => ({
      ...note,
      openAt: `${2099 - n}-01-01T00:00:00Z`,
    }));
    const planned = plan({ notes, reminderHour: 18 });
    expect(planned.length).toBeLessThanOrEqual(50);
    expect(planned.map(({ at }) => at.getUTCFullYear())).toContain(2030);
  });
});
