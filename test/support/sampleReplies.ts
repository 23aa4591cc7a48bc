/** A well-formed id that is easy to tell from another. */
export const id = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;

export function sampleMe(changes = {}) {
  return {
    id: id(1),
    email: "ana@example.com",
    displayName: "Ana",
    timezone: "UTC",
    hasPassword: false,
    mutedTopics: [],
    reminderHour: null,
    coupleId: id(2),
    invite: null,
    pastWorlds: [],
    ...changes,
  };
}

export function sampleRitual(changes = {}) {
  return {
    id: id(3),
    day: "2027-01-08",
    type: "picks",
    title: "A slow Sunday",
    state: "open",
    status: "unplayed",
    ...changes,
  };
}

export function sampleNotice(kind, number, detail = null) {
  return { kind, id: id(number), at: "2027-01-08T09:00:00Z", detail };
}

export function sampleHome(changes = {}) {
  return {
    coupleId: id(2),
    now: "2027-01-08T10:00:00Z",
    nextDayAt: "2027-01-09T00:00:00Z",
    timezone: "UTC",
    myName: "Ana",
    partner: { name: "Ben", timezone: "UTC" },
    plant: { generation: 1, growth: 7, stage: "sprout" },
    streak: { current: 2, best: 2 },
    ritual: sampleRitual(),
    earlier: null,
    doodle: null,
    notices: [],
    ...changes,
  };
}
