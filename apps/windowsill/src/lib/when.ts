import { addMinutes } from "date-fns/addMinutes";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { knownZone } from "./knownZone";

type Instant = string | number | Date;

const dayPatterns = {
  weekday: "EEEE d MMMM",
  weekdayFull: "EEEE d MMMM yyyy",
  heading: "EEEE, d MMMM",
  full: "d MMMM yyyy",
  dayMonth: "d MMMM",
  short: "d MMM",
  shortFull: "d MMM yyyy",
  month: "MMMM",
  monthYear: "MMMM yyyy",
  shortMonth: "MMM",
  dayOfMonth: "d",
} as const;

type DayStyle = keyof typeof dayPatterns;

/** `parseISO` reads a YYYY-MM-DD as local midnight, so it never shifts as `new Date` would. */
export function formatDay(day: string, style: DayStyle = "weekday"): string {
  return format(parseISO(day), dayPatterns[style]);
}

export function daysBetween(from: string, to: string): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** The YYYY-MM-DD on which an instant falls for the viewer. */
export function localDayOf(instant: Instant): string {
  return format(instant, "yyyy-MM-dd");
}

type Clock = { weekday: string; hour: number; minute: number };

// Making a formatter costs far more than using one, and Home reads a clock at every render.
const clockFormats = new Map<string, Intl.DateTimeFormat>();

/** A zone that this device doesn't know reads as its own, so no other time is claimed for it. */
function makeClockFormat(zone: string): Intl.DateTimeFormat {
  const timeZone = knownZone(zone);
  const clockFormat = new Intl.DateTimeFormat("en-GB", {
    timeZone,
    weekday: "long",
    hour: "2-digit",
    minute: "2-digit",
    hour12: false,
  });
  if (timeZone) clockFormats.set(zone, clockFormat);
  return clockFormat;
}

function clockIn(timeZone: string, instant: Instant): Clock {
  const text = (clockFormats.get(timeZone) ?? makeClockFormat(timeZone)).format(new Date(instant));
  const [hour = 0, minute = 0] = text.match(/\d+/g)?.map(Number) ?? [];
  return { weekday: text.match(/\w+day/)?.[0] ?? "", hour: hour % 24, minute };
}

export function hourIn(timeZone: string, instant: Instant): number {
  return clockIn(timeZone, instant).hour;
}

/** When the next day starts in a zone, allowing for its clocks changing before then. */
export function nextMidnightIn(timeZone: string, now: Date): Date {
  const { hour, minute } = clockIn(timeZone, now);
  const unshifted = addMinutes(now, (24 - hour) * 60 - minute);
  const shifts = [-60, -30, 0, 30, 60].map((shift) => addMinutes(unshifted, shift));
  return shifts.find((instant) => hourIn(timeZone, instant) === 0) ?? unshifted;
}

/** "6:40 am", for the viewer or for someone in another zone. */
export function formatTime(instant: Instant, timeZone?: string): string {
  if (!timeZone) return format(instant, "h:mm aaa");
  const { hour, minute } = clockIn(timeZone, instant);
  return formatTime(new Date(2001, 0, 15, hour, minute));
}

/** "6:40 am" in another zone, with the weekday if it isn't the viewer's. Null if nothing differs. */
export function formatTimeAway(instant: Instant, timeZone: string): string | null {
  const time = formatTime(instant, timeZone);
  const { weekday } = clockIn(timeZone, instant);
  if (weekday !== format(instant, "EEEE")) return `${time} on ${weekday}`;
  return time === formatTime(instant) ? null : time;
}

const nearDays: Record<number, string> = { [-1]: "yesterday", 0: "today", 1: "tomorrow" };

function dayInWords(instant: Instant, now: Date): string {
  const sameYear = new Date(instant).getFullYear() === now.getFullYear();
  return (
    nearDays[differenceInCalendarDays(instant, now)] ??
    formatDay(localDayOf(instant), sameYear ? "dayMonth" : "full")
  );
}

/** "Today" or "14 February", for the viewer. */
export function formatNearDay(instant: Instant, now: Date): string {
  return dayInWords(instant, now).replace(/^./, (first) => first.toUpperCase());
}

/** "today at 6:40 am" or "14 February at 8:00 pm", for the viewer. */
export function formatInstant(instant: Instant, now: Date): string {
  return `${dayInWords(instant, now)} at ${formatTime(instant)}`;
}
