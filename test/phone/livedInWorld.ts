import { id, sampleHome, sampleMe, sampleNotice, sampleRitual } from "../support/sampleReplies";

const now = "2027-01-08T10:00:00Z";
const earlier = "2027-01-07T10:00:00Z";
const later = "2027-01-09T08:00:00Z";
const day = "2027-01-03";
const page = { now, nextCursor: null };

const choice = (text) => ({ id: text, text, optionA: "Tea", optionB: "Coffee" });
const question = { id: "care", text: "When did you feel looked after?" };
const kinds = {
  picks: [["Dawn?", "Noon?", "Dusk?", "Night?", "Always?"].map(choice), [..."AAAAA"], [..."ABABA"]],
  wyr: [[choice("Only one, for ever?")], ["A"], ["B"]],
  question: [[{ ...question, optionA: null, optionB: null }], ["The soup"], ["The call"]],
};

/** One open and one revealed ritual of each type. */
export const open = {};
export const revealed = {};
for (const [place, [type, [prompts, mine, theirs]]] of Object.entries(kinds).entries()) {
  const because = type === "wyr" ? "It smells of home" : null;
  open[type] = sampleRitual({ id: id(20 + place), type, prompts, mine: null });
  revealed[type] = {
    ...sampleRitual({ id: id(30 + place), type, prompts, state: "revealed", status: "ready" }),
    mine: { values: mine, because, line: null },
    theirs: { values: theirs, because, line: "I knew it." },
    matches: { picks: 3, wyr: 0, question: null }[type],
    talk: "Which cup do you miss?",
    partnerName: "Ben",
    readOnly: false,
  };
}

const doodle = { id: id(40), fromMe: false, createdAt: earlier, imageUrl: "/doodles/1/image" };
const photo = { imageUrl: "/photos/1" };
const written = { fromMe: false, createdAt: earlier };
export const note = {
  ...written,
  id: id(41),
  openAt: earlier,
  state: "opened",
  body: "Still you.",
};
const sealedNote = { ...written, id: id(42), openAt: later, state: "sealed", body: null };
export const moment = {
  id: id(43),
  prompt: "Your sky",
  state: "revealed",
  startedByMe: true,
  startedAt: earlier,
  expiresAt: later,
  partnerPosted: true,
  mine: photo,
  theirs: photo,
};
export const openMoment = { ...moment, id: id(44), state: "open", mine: null, theirs: null };
export const pastWorld = { id: id(45), partnerName: "Kit", pairedOn: day, endedOn: day };

const answers = { type: "question", text: question.text, mine: "The soup", theirs: "The call" };
const entries = [
  { kind: "ritual", ritualId: id(32), title: "Care", seen: true, matched: [], ...answers },
  { kind: "photo", momentId: moment.id, prompt: moment.prompt, mine: photo, theirs: photo },
  { kind: "note", noteId: note.id, fromMe: false, body: note.body },
  { kind: "bloom", generation: 1, days: 23 },
  { kind: "milestone", title: "7 days on the sill" },
].map((entry, place) => ({ ...entry, id: id(50 + place), day }));

const ferry = { title: "The ferry", date: "2025-06-01", yearly: true, nextOn: "2027-06-01" };
const byId = (things, route) =>
  Object.fromEntries(things.map((thing) => [route.replace(":id", thing.id), thing]));

/** Replies for a couple who have one of everything. */
export const livedInWorld = {
  "GET /me": sampleMe({ pastWorlds: [pastWorld], reminderHour: 20 }),
  "GET /home": sampleHome({
    partner: { name: "Ben", timezone: "Asia/Tokyo" },
    ritual: open.picks,
    earlier: revealed.wyr,
    doodle,
    notices: [sampleNotice("nudge", 46, "☕")],
  }),
  "GET /rituals": { ...page, rituals: [...Object.values(open), ...Object.values(revealed)] },
  ...byId(Object.values(open), "GET /rituals/:id"),
  ...byId(Object.values(revealed), "GET /rituals/:id/reveal"),
  "GET /doodles": { ...page, doodles: [doodle] },
  [`GET ${doodle.imageUrl}`]: new Uint8Array([1]),
  "GET /notes": { ...page, notes: [sealedNote, note] },
  "GET /moments": { ...page, moments: [openMoment, moment] },
  ...byId([openMoment, moment], "GET /moments/:id"),
  [`GET ${photo.imageUrl}`]: new Uint8Array([2]),
  "GET /keepsake": { ...page, entries },
  "GET /dates": { today: day, dates: [{ ...ferry, id: id(47), kind: "custom" }] },
};
