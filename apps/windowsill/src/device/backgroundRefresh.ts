import { accountApi } from "@windowsill/shared/account";
import { homeApi } from "@windowsill/shared/home";
import { notesApi } from "@windowsill/shared/notes";
import type { Client } from "../api/client";
import { codeOf } from "../api/failure";
import type { Notifier } from "../ports/notifier";
import type { TokenVault } from "../ports/storage";
import type { WidgetHost } from "../ports/widget";
import { announce } from "./announce";
import { clearDevice } from "./clearDevice";
import { planNotifications, playedUntil } from "./plan";
import { badgeCount, unseenAlerts } from "./unseen";

type Surroundings = {
  vault: TokenVault;
  clientFor: (token: string) => Client;
  notifier: Notifier;
  widget: WidgetHost;
};

function nullIfEnded(error: unknown): null {
  const code = codeOf(error);
  if (code === "signed_out" || code === "no_world") return null;
  throw error;
}

/** Catches up while the app is closed, so that a build with no push provider still tells people. */
export async function refreshInBackground(surroundings: Surroundings): Promise<void> {
  const { vault, clientFor, notifier, widget } = surroundings;
  const token = await vault.read();
  if (!token) return;

  const client = clientFor(token);
  const world = await Promise.all([
    client.call(accountApi.me),
    client.call(homeApi.read),
    client.call(notesApi.list),
  ]).catch(nullIfEnded);
  // Someone may have signed out while the server was answering.
  if ((await vault.read()) !== token) return;
  if (!world) return clearDevice(surroundings);

  const [me, home, { notes }] = world;
  if (await notifier.isAllowed()) {
    const outlook = {
      me,
      notes,
      partnerName: home.partner.name,
      playedUntil: playedUntil(home),
      serverNow: new Date(home.now),
    };
    await notifier.schedule(planNotifications(outlook, new Date()));
    await announce(notifier, unseenAlerts(home, me.mutedTopics));
    await notifier.setBadge(badgeCount(home));
  }
  // The widget has a timer of its own, and iOS rations reloads from the background.
  if (home.notices.some(({ kind }) => kind === "doodle")) await widget.reload();
}
