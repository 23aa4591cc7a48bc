import { type EntryKind, entryKinds, type Period } from "@windowsill/shared/keepsake";
import { isLastDayOfMonth } from "date-fns/isLastDayOfMonth";
import { parseISO } from "date-fns/parseISO";
import { counted } from "../../lib/counted";
import { formatDay } from "../../lib/when";
import { sameYear } from "./memoryRows";

export type Span = Pick<Period, "from" | "to">;

const nouns: Record<EntryKind, [one: string, many?: string]> = {
  ritual: ["ritual"],
  match: ["match", "matches"],
  photo: ["photo pair"],
  note: ["note"],
  bloom: ["bloom"],
  milestone: ["milestone"],
};

/** Only what a period holds: a nought would read as something missed. */
export function countLabels(counts: Period["counts"]): { kind: EntryKind; label: string }[] {
  return entryKinds
    .filter((kind) => counts[kind] > 0)
    .map((kind) => ({ kind, label: counted(counts[kind], ...nouns[kind]) }));
}

/** "March 2027" for a whole month, otherwise "1 – 7 March", with any year but this one. */
export function spanTitle({ from, to }: Span, today: string): string {
  if (!sameYear(from, to)) return `${formatDay(from, "shortFull")} – ${formatDay(to, "shortFull")}`;
  const last = formatDay(to, sameYear(to, today) ? "dayMonth" : "full");
  if (from.slice(0, 7) !== to.slice(0, 7)) return `${formatDay(from, "dayMonth")} – ${last}`;
  const wholeMonth = from.endsWith("-01") && isLastDayOfMonth(parseISO(to));
  return wholeMonth ? formatDay(from, "monthYear") : `${formatDay(from, "dayOfMonth")} – ${last}`;
}

export function weekName({ week, from, to }: Span & { week: string }, today: string): string {
  return from <= today && today <= to ? "This week" : `Week ${Number(week.slice(-2))}`;
}
