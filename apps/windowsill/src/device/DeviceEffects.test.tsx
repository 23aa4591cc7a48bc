import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { alertFrom } from "@windowsill/shared/alerts";
import { AppState, Text } from "react-native";
import { apiUrl, refusal, requests, serve, sockets } from "../../../../test/phone/cannedServer";
import { id, sampleHome, sampleMe, sampleNotice } from "../../../../test/support/sampleReplies";
import { tokenVault } from "../adapters/tokenVault";
import { useSessionState } from "../hooks/useSession";
import { AccountScope } from "../shell/AccountScope";
import { AppProviders } from "../shell/AppProviders";
import { DeviceEffects } from "./DeviceEffects";
import { useNotificationPermission } from "./useNotificationPermission";

jest.useFakeTimers();

function Permission() {
  const { status, ask } = useNotificationPermission();
  return <Text onPress={ask}>{status}</Text>;
}

function Shell() {
  const { account } = useSessionState();
  return (
    <AccountScope account={account}>
      <DeviceEffects />
      {account && <Permission />}
    </AccountScope>
  );
}

async function launch({ allowed = true, saysYes = true, owner = null } = {}) {
  const pushListeners = new Set();
  const done = () => jest.fn(async () => {});
  const services = {
    apiUrl,
    widget: {
      owner: async () => owner,
      link: jest.fn(async (link) => ({ owner } = link)),
      reload: done(),
      unlink: done(),
    },
    notifier: {
      isAllowed: async () => allowed,
      askPermission: jest.fn(async () => {
        allowed = saysYes;
      }),
      show: done(),
      schedule: done(),
      setBadge: done(),
      clear: done(),
    },
    push: {
      register: jest.fn(async () => "push-token"),
      onMessage: (listener) =>
        pushListeners.add(listener) && (() => pushListeners.delete(listener)),
      deliver: (alert) => [...pushListeners].map((listener) => listener(alert)),
    },
  };
  await tokenVault.write("session-token");
  render(
    <AppProviders services={services}>
      <Shell />
    </AppProviders>,
  );
  await settle();
  return services;
}

async function settle(action = () => {}) {
  await act(async () => void action());
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(50));
}

const sent = (wanted) => requests.filter(({ route }) => route === wanted);
const anaWithBen = `${id(1)}/${id(2)}`;

beforeEach(() => {
  AppState.currentState = "active";
  const { now } = sampleHome();
  const note = {
    id: id(7),
    fromMe: false,
    createdAt: now,
    openAt: "2030-01-01T00:00:00Z",
    state: "sealed",
    body: null,
  };
  serve({
    "GET /me": sampleMe(),
    "GET /home": sampleHome(),
    "GET /notes": { now, notes: [note], nextCursor: null },
    "POST /widget/token": { token: "widget-token" },
    "PUT /session/push-token": null,
  });
});

test("the widget gets one token, and reloads on a socket event, a push and foreground", async () => {
  const { widget, push } = await launch();
  widget.reload.mockClear();
  await settle(() => sockets[0].hear({ type: "pong" }));
  await settle(() => sockets[0].hear({ type: "doodle_confirmed", doodleId: id(9) }));
  await settle(() => push.deliver(alertFrom("Ben", "doodle", id(9))));
  await settle(() => [false, true].map((focused) => focusManager.setFocused(focused)));
  expect(widget.reload).toHaveBeenCalledTimes(3);
  expect(widget.link.mock.calls).toEqual([[{ owner: anaWithBen, token: "widget-token" }]]);
});

test("a later launch keeps the widget’s token and last doodle", async () => {
  const { widget } = await launch({ owner: anaWithBen });
  expect(widget.reload).toHaveBeenCalled();
  expect(widget.unlink).not.toHaveBeenCalled();
  expect(sent("POST /widget/token")).toEqual([]);
});

test("a push refetches Home, and the badge follows", async () => {
  const { notifier, push } = await launch();
  serve({ "GET /home": sampleHome({ notices: [sampleNotice("nudge", 5)] }) });
  await settle(() => push.deliver(alertFrom("Ben", "nudge", id(5))));
  expect(notifier.setBadge).toHaveBeenLastCalledWith(1);
  expect(notifier.show).not.toHaveBeenCalled();
});

test("what arrives while the app is hidden is announced, not taken as seen", async () => {
  AppState.currentState = "background";
  serve({ "GET /home": sampleHome({ notices: [sampleNotice("nudge", 5)] }) });
  const { notifier } = await launch();
  expect(notifier.show.mock.calls).toMatchObject([[{ body: "Ben is thinking of you." }]]);
});

test("a sealed note is scheduled", async () => {
  const { notifier } = await launch();
  expect(notifier.schedule.mock.lastCall).toMatchObject([[{ key: `note_due:${id(7)}` }]]);
});

test.each([
  ["sign-in", refusal("signed_out")],
  ["world", sampleMe({ coupleId: null })],
])("everything is cleared when the %s ends", async (_, me) => {
  const { widget, notifier } = await launch({ owner: anaWithBen });
  serve({ "GET /me": me });
  await settle(() => sockets[0].hear({ type: "refetch" }));
  expect(widget.unlink).toHaveBeenCalled();
  expect(notifier.clear).toHaveBeenCalled();
});

test("a yes to notifications registers for push and stores the token", async () => {
  const { push } = await launch({ allowed: false });
  expect(push.register).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText("unasked"));
  await waitFor(() =>
    expect(sent("PUT /session/push-token")).toMatchObject([{ body: { pushToken: "push-token" } }]),
  );
});

test("after a no, it neither registers nor asks again", async () => {
  const { notifier, push } = await launch({ allowed: false, saysYes: false });
  await settle(() => fireEvent.press(screen.getByText("unasked")));
  await settle(() => fireEvent.press(screen.getByText("denied")));
  expect(notifier.askPermission).toHaveBeenCalledTimes(1);
  expect(push.register).not.toHaveBeenCalled();
});
