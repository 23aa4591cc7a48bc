import { fireEvent, screen } from "@testing-library/react-native";
import { openApp } from "../../../../../test/phone/openApp";
import { id, sampleMe } from "../../../../../test/support/sampleReplies";

const day = "2027-01-03";
const question = { kind: "ritual", type: "question", text: "Looked after?", matched: [] };
const entries = [
  { ...question, ritualId: id(4), title: "Care", seen: false, mine: "Soup", theirs: "The call" },
  { kind: "photo", momentId: id(5), prompt: null, mine: null, theirs: null },
  { kind: "note", noteId: id(6), fromMe: false, body: "Still you." },
  { kind: "bloom", generation: 1, days: 23 },
  { kind: "milestone", title: "7 days on the sill" },
].map((entry, place) => ({ ...entry, id: id(10 + place), day }));

const pastWorlds = [{ id: id(7), partnerName: "Kit", pairedOn: day, endedOn: day }];
const replies = {
  "GET /me": sampleMe({ pastWorlds }),
  "GET /keepsake": { entries, nextCursor: null },
};

test.each([
  ["/keepsake", "Ben"],
  [`/memories?from=${day}&to=${day}`, "Ben"],
  [`/world/${id(7)}`, "Kit"],
])("%s shows the memories with %s, but no unopened answer", async (route, partner) => {
  await openApp(route, { replies });
  expect(await screen.findByText("Grown together in 23 days")).toBeOnTheScreen();
  expect(screen.getByText("Care")).toBeOnTheScreen();
  expect(screen.queryByText("The call", { includeHiddenElements: true })).toBeNull();

  fireEvent.press(screen.getByText("Still you."));
  expect(screen.getByText(`From ${partner}`)).toBeOnTheScreen();
});
