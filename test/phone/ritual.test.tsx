import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { impactAsync, notificationAsync } from "expo-haptics";
import PagerView from "react-native-pager-view";
import { sampleHome, sampleRitual } from "../support/sampleReplies";
import { requests, serve, sockets } from "./cannedServer";
import { openApp } from "./openApp";
import { press, wait } from "./steps";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

const prompts = [1, 2, 3, 4, 5].map((card) => ({
  id: `card-${card}`,
  text: `Card ${card}?`,
  optionA: `Tea ${card}`,
  optionB: `Coffee ${card}`,
}));
const open = sampleRitual({ prompts, mine: null });
const mine = { values: [..."BAAAA"], because: null, line: null };
const sealed = { ...open, state: "half", status: "waiting", mine };
const revealed = {
  ...sealed,
  state: "revealed",
  status: "ready",
  theirs: { ...mine, values: [..."BAABB"] },
  matches: 3,
  talk: "Which cup do you miss?",
  partnerName: "Ben",
  readOnly: false,
};
const path = `/rituals/${open.id}`;

const sent = (route) => requests.filter((request) => request.route === route);

test("the app starts, and five picks are swiped, sealed and revealed", async () => {
  await openApp("/", { replies: { [`GET ${path}`]: open } });
  await press("Play");
  await screen.findByText("1 of 5");

  const pager = screen.UNSAFE_getByType(PagerView);
  const setPage = jest.spyOn(pager.instance, "setPage");
  fireEvent(pager, "pageSelected", { nativeEvent: { position: 1 } });
  for (const name of ["Tea 2", "Tea 3", "Tea 4", "Tea 5", "Coffee 1"]) {
    await press(name, "radio");
    await wait(300);
  }
  expect(setPage.mock.calls.flat()).toEqual([2, 3, 4, 0, 5]);

  serve({ [`POST ${path}/answers`]: sealed, [`GET ${path}`]: sealed });
  await press("Seal my picks");
  await screen.findByText("Sealed — waiting for your partner");
  expect(sent(`POST ${path}/answers`)).toMatchObject([{ body: { values: mine.values } }]);
  expect(impactAsync).toHaveBeenCalledTimes(1);

  serve({
    "GET /home": sampleHome({ ritual: revealed }),
    [`GET ${path}`]: revealed,
    [`GET ${path}/reveal`]: revealed,
    [`POST ${path}/seen`]: null,
  });
  act(() => sockets.at(-1).hear({ type: "ritual_revealed", ritualId: open.id }));
  await press("Break the seal");
  await wait(2000);
  await screen.findByText("Card 1? A match. You both chose: Coffee 1.");
  await wait(2000);
  expect(notificationAsync).toHaveBeenCalledTimes(1);

  await press("Skip");
  expect(await screen.findByText("3 of 5 match")).toBeOnTheScreen();
  await waitFor(() => expect(sent(`POST ${path}/seen`)).toHaveLength(1));
});
