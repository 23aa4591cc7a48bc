import type { Home, Notice } from "@windowsill/shared/home";
import type { RitualType } from "@windowsill/shared/rituals";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { counted } from "../../lib/counted";
import { formatDay, formatInstant, formatTime, localDayOf } from "../../lib/when";
import type { Standing } from "../rituals/standing";

type CardWords = { title: string; detail: string; action: string; inviting: boolean };

const invitations: Record<RitualType, string> = {
  picks: "Five quick choices, on instinct.",
  wyr: "Two temptations, one choice.",
  question: "One to take your time over.",
};

export function streakWords(days: number): string {
  return days === 0 ? "A new day" : counted(days, "day");
}

function nextRitualWords(nextDayAt: string, now: Date): string {
  if (Date.parse(nextDayAt) <= now.getTime()) return "The next one is on its way.";
  const atMidnight = formatTime(nextDayAt) === "12:00 am";
  // A move to a midnight further west can make one day last almost two.
  const midnight =
    differenceInCalendarDays(nextDayAt, now) > 1 ? "tomorrow at midnight" : "at midnight";
  return `The next one comes ${atMidnight ? midnight : formatInstant(nextDayAt, now)}.`;
}

export function cardWords(standing: Standing, home: Home, now: Date): CardWords {
  const { title, type } = home.ritual;
  const { name } = home.partner;
  const look = { title, action: "Take a look", inviting: false };
  const words: Record<Standing, CardWords> = {
    unplayed: { title, detail: invitations[type], action: "Play", inviting: true },
    partner_played: { title, detail: `${name} has sealed theirs.`, action: "Play", inviting: true },
    unsent: { ...look, detail: "Waiting to send. Your answer is safe here." },
    refused: { title, detail: "Your answer couldn’t be sent.", action: "See why", inviting: true },
    waiting: { ...look, detail: `Sealed. Waiting for ${name}.` },
    ready: {
      title: "Ready to open",
      detail: "You have both played.",
      action: "Break the seal",
      inviting: true,
    },
    seen: { ...look, detail: nextRitualWords(home.nextDayAt, now), action: "See it again" },
  };
  return words[standing];
}

export function nudgeWords(name: string, { at, detail }: Notice, now: Date): string {
  const tense = differenceInCalendarDays(now, at) > 0 ? "was" : "is";
  return `${name} ${tense} thinking of you ${detail ?? ""}`.trim();
}

export function whenDrawn(instant: string, now: Date): string {
  const daysAgo = differenceInCalendarDays(now, instant);
  if (daysAgo > 1) return formatDay(localDayOf(instant), daysAgo > 300 ? "full" : "dayMonth");
  if (daysAgo === 1) return "Yesterday";
  const hour = new Date(instant).getHours();
  if (hour < 12) return "This morning";
  return hour < 18 ? "This afternoon" : "This evening";
}
