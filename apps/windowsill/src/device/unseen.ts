import type { Topic } from "@windowsill/shared/account";
import { type Alert, alertFrom, isMuted } from "@windowsill/shared/alerts";
import type { Home } from "@windowsill/shared/home";
import type { LocalNotification } from "../ports/notifier";

function readyRitualIds({ ritual, earlier }: Home): string[] {
  return [ritual, earlier].flatMap((each) => (each?.status === "ready" ? [each.id] : []));
}

export function badgeCount(home: Home): number {
  return home.notices.length + readyRitualIds(home).length;
}

/** The nudge, doodle and reveals that this person has yet to look at, in a push's words. */
export function unseenAlerts(home: Home, mutedTopics: Topic[]): Alert[] {
  const { name } = home.partner;
  const gifts = home.notices.flatMap(({ kind, id, detail }) =>
    kind === "nudge" || kind === "doodle" ? [alertFrom(name, kind, id, detail)] : [],
  );
  const reveals = readyRitualIds(home).map((id) => alertFrom(name, "ready", id));
  return [...gifts, ...reveals].filter(({ kind }) => !isMuted(kind, mutedTopics));
}

export function notificationOf({ kind, id, title, body }: Alert): LocalNotification {
  return { key: `${kind}:${id}`, title, body };
}
