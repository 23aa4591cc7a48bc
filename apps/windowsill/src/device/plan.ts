import type { Me } from "@windowsill/shared/account";
import { alertFrom, isMuted } from "@windowsill/shared/alerts";
import type { Home } from "@windowsill/shared/home";
import type { Note } from "@windowsill/shared/notes";
import type { PlannedNotification } from "../ports/notifier";
import { notificationOf } from "./unseen";

// Together they stay within notifee's 50 pending notifications on Android and iOS's 64.
const REMINDER_DAYS = 7;
const NOTES_AHEAD = 40;

type Outlook = {
  me: Pick<Me, "reminderHour" | "mutedTopics">;
  partnerName: string;
  /** When there is next something to play, or null if there is now. */
  playedUntil: string | null;
  notes: Note[];
  serverNow: Date;
};

export function playedUntil({ ritual, nextDayAt }: Home, answerQueued = false): string | null {
  const toPlay = ritual.status === "unplayed" || ritual.status === "partner_played";
  return toPlay && !answerQueued ? null : nextDayAt;
}

/** The phone fires by its own clock, which may differ from the server's. */
function byPhoneClock(instant: string, { serverNow }: Outlook, now: Date): Date {
  return new Date(Date.parse(instant) - serverNow.getTime() + now.getTime());
}

function planReminders(outlook: Outlook, now: Date): PlannedNotification[] {
  const hour = outlook.me.reminderHour;
  if (hour === null) return [];
  const from = outlook.playedUntil ? byPhoneClock(outlook.playedUntil, outlook, now) : now;
  return Array.from(
    { length: REMINDER_DAYS },
    (_, days) => new Date(now.getFullYear(), now.getMonth(), now.getDate() + days, hour),
  )
    .filter((at) => at > now && at >= from)
    .map((at) => ({
      key: `reminder:${at.getDay()}`,
      title: "Windowsill",
      body: "Today’s ritual is here, whenever you like.",
      at,
    }));
}

function planNotes(outlook: Outlook, now: Date): PlannedNotification[] {
  if (isMuted("note_due", outlook.me.mutedTopics)) return [];
  return outlook.notes
    .filter(({ fromMe, state }) => !fromMe && state === "sealed")
    .map(({ id, openAt }) => ({
      ...notificationOf(alertFrom(outlook.partnerName, "note_due", id)),
      at: byPhoneClock(openAt, outlook, now),
    }))
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, NOTES_AHEAD);
}

/** All that the phone should raise by itself after `now`, its own time. */
export function planNotifications(outlook: Outlook, now: Date): PlannedNotification[] {
  return [...planReminders(outlook, now), ...planNotes(outlook, now)];
}
