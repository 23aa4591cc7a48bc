import { readdirSync } from "node:fs";
import path from "node:path";
import { fireEvent, screen } from "@testing-library/react-native";
import { sampleMe } from "../support/sampleReplies";
import { livedInWorld, moment, note, open, openMoment, pastWorld, revealed } from "./livedInWorld";
import { openApp } from "./openApp";
import { press, wait } from "./steps";

jest.mock("expo-image-picker", () => ({
  getCameraPermissionsAsync: async () => ({ granted: true }),
  getMediaLibraryPermissionsAsync: async () => ({ granted: true }),
}));

const paired = { replies: livedInWorld };
const signedOut = { signedIn: false };
const unpaired = { replies: { "GET /me": sampleMe({ coupleId: null }) } };
const invite = { inviteCode: "K7M2PQ", codeExpiresAt: "2999-01-01T00:00:00Z", expired: false };
const inviting = { replies: { "GET /me": sampleMe({ invite }) } };

/** Each row is a cold start from a link: the route's file, the link, what it shows and to whom. */
const visits = [
  ["(tabs)/index", "/", "Ana & Ben", paired],
  ["(tabs)/keepsake", "/keepsake", "The call", paired],
  ["(tabs)/dates", "/dates", "The ferry", paired],
  ["(tabs)/settings", "/settings", "With Kit", paired],
  ["+not-found", "/nowhere", "There’s nothing here", paired],
  ["account", "/account", "ana@example.com", unpaired],
  ["doodles", "/doodles", "Ben", paired],
  ["draw", "/draw", "For Ben", paired],
  ["join/[code]", "/join/K7M2PQ", /your invite will be waiting/, signedOut],
  ["join/[code]", "/join/K7M2PQ", /code is filled in/, unpaired],
  ["join/[code]", "/join/K7M2PQ", "You already have a world", paired],
  ["memories", "/memories?from=2027-01-01&to=2027-01-31", "The call", paired],
  ["moments/index", "/moments", "Your sky", paired],
  ["moments/[id]", `/moments/${moment.id}`, "Delete my photo", paired],
  ["moments/[id]", `/moments/${openMoment.id}`, "Take a photo", paired],
  ["notes/index", "/notes", /^Opens in/, paired],
  ["notes/[id]", `/notes/${note.id}`, note.body, paired],
  ["notes/new", "/notes/new", "For Ben, later", paired],
  ["nudge", "/nudge", /buzz for Ben/, paired],
  ["pairing/index", "/pairing", "Start our world", unpaired],
  ["pairing/index", "/pairing", "Share the code", inviting],
  ["pairing/index", "/draw", "Start our world", unpaired],
  ["pairing/join", "/pairing/join", "Invite code", unpaired],
  ["pairing/start", "/pairing/start", "Get our code", unpaired],
  ["reveal/[id]", `/reveal/${revealed.picks.id}`, "Break the seal", paired],
  ["ritual/[id]", `/ritual/${open.picks.id}`, "Dawn?", paired],
  ["ritual/[id]", `/ritual/${open.wyr.id}`, "Only one, for ever?", paired],
  ["ritual/[id]", `/ritual/${open.question.id}`, /looked after/, paired],
  ["rituals", "/rituals", "A slow Sunday", paired],
  ["sign-in", "/sign-in", "Email me a code", signedOut],
  ["sign-in", "/draw", "Email me a code", signedOut],
  ["unsent", "/unsent", "Nothing is waiting", paired],
  ["widget", "/widget", "From Ben", paired],
  ["world/[id]", `/world/${pastWorld.id}`, "A note from Kit", paired],
];

/** A browser shows a string that is outside `Text`, and a phone doesn't. */
function looseText(node, insideText = false) {
  if (typeof node === "string") return insideText ? [] : [node];
  return node.children.flatMap((child) => looseText(child, insideText || node.type === "Text"));
}

async function expectToShow(words) {
  await screen.findAllByText(words);
  await wait(500);
  expect(screen.getAllByText(words)[0]).toBeOnTheScreen();
  expect(looseText(screen.UNSAFE_root)).toEqual([]);
  expect([...console.error.mock.calls, ...console.warn.mock.calls]).toEqual([]);
}

beforeAll(() => {
  jest.spyOn(console, "error");
  jest.spyOn(console, "warn");
});

test("the table holds every route", () => {
  const routes = readdirSync(path.join(__dirname, "../../apps/windowsill/app"), { recursive: true })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => file.replaceAll(path.sep, "/").replace(".tsx", ""));
  expect(new Set(visits.map(([route]) => route))).toEqual(new Set(routes));
});

test.each(visits)("%s, opened at %s, shows %s", async (_route, link, words, visitor) => {
  await openApp(link, visitor);
  await expectToShow(words);
});

test.each(Object.values(revealed))("a $type reveal plays through", async ({ id, prompts }) => {
  await openApp(`/reveal/${id}`, paired);
  await press("Break the seal");
  await wait(2000);
  await expectToShow(prompts[0].text);
  await press("Skip");
  await expectToShow("I knew it.");
});

test("a note that can’t be sent is kept in the outbox over a restart", async () => {
  await openApp("/notes/new", paired);
  fireEvent.changeText(await screen.findByLabelText("Your note"), "Under the blue mug.");
  await press("Seal it");
  await expectToShow("Waiting to send");
  screen.unmount();

  await openApp("/unsent", paired);
  await press("Show me");
  await expectToShow("Under the blue mug.");
});
