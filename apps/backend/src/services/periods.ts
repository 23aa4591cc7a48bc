import type { Parsed } from "@windowsill/shared/endpoint";
import type { keepsakeApi } from "@windowsill/shared/keepsake";
import { bloomTitle } from "@windowsill/shared/plant";
import { and, asc, between, desc, eq, lt, lte, type SQL, sql } from "drizzle-orm";
import { prepared, type Slots } from "../db/prepared";
import { moments } from "../db/schema/gifts";
import { blooms, dates, keepsakeEntries as entries } from "../db/schema/keepsake";
import { rituals } from "../db/schema/rituals";
import { addDays } from "../domain/days";
import { isoWeekOf, lastOfMonth, mondayOf, sumUp, type Tally } from "../domain/periods";
import type { Seat } from "../domain/seats";
import { dayKey, readCursor } from "../lib/paging";
import { worldToList } from "./access";
import type { Visit, World } from "./visit";

const WEEKS_PER_PAGE = 6;

type Span = { unit: "week" | "month"; from: string; to: string };

const selectExtent = prepared(
  (db, slots: Slots<{ coupleId: string; today: string; before: string }>) => {
    const shown = and(
      eq(entries.coupleId, slots.coupleId),
      lte(entries.day, slots.today),
      lt(entries.day, slots.before),
    );
    // Planned for the average couple, min() and max() would read the whole of a long history.
    const dayAtEnd = (order: typeof asc): SQL<string | null> =>
      sql`${db.select({ day: entries.day }).from(entries).where(shown).orderBy(order(entries.day)).limit(1)}`;
    return db.select({ first: dayAtEnd(asc), last: dayAtEnd(desc) }).from(sql`(select) one_row`);
  },
);

const selectTallies = prepared(
  (db, { coupleId, seat, unit, from, to }: Slots<Span & { coupleId: string; seat: Seat }>) => {
    // A match would give away how a reveal went before the viewer has opened it.
    const isSpoiler = sql`${entries.kind} = 'match' and ${entries.day} in (
      select ${rituals.day} from ${rituals}
      where ${rituals.coupleId} = ${coupleId} and ${rituals.awaiting} in (${seat}, 'both')
        and ${rituals.state} = 'revealed' and ${between(rituals.day, from, to)})`;
    const inSpan = db
      .select({
        start: sql<string>`date_trunc(${unit}, ${entries.day}::timestamp)::date`.as("start"),
        kind: entries.kind,
        refId: entries.refId,
      })
      .from(entries)
      .where(
        and(
          eq(entries.coupleId, coupleId),
          between(entries.day, from, to),
          sql`not (${isSpoiler})`,
        ),
      )
      .orderBy(desc(entries.day), desc(entries.position))
      .as("in_span");
    const groups = db
      .select({
        start: inSpan.start,
        kind: inSpan.kind,
        count: sql<number>`count(*)::int`.as("count"),
        newest: sql`(array_agg(${inSpan.refId}))[1]`.as("newest"),
      })
      .from(inSpan)
      .groupBy(sql`${inSpan.start}`, inSpan.kind)
      .as("groups");
    const { start, kind, count, newest } = groups;
    const titleOf = sql`case ${kind}
      when 'note' then null
      when 'photo' then (select ${moments.prompt} from ${moments} where ${moments.id} = ${newest})
      when 'bloom' then (select ${blooms.generation}::text from ${blooms} where ${blooms.id} = ${newest})
      when 'milestone' then (select ${dates.title} from ${dates} where ${dates.id} = ${newest})
      else (select ${rituals.title} from ${rituals} where ${rituals.id} = ${newest}) end`;
    return db
      .select({ start, kind, count, title: sql<string | null>`${titleOf}` })
      .from(groups)
      .orderBy(desc(start));
  },
);

/** The tallies of each period that has any, by the period's first day, newest first. */
async function tallyPeriods(
  { deps }: Visit,
  world: World,
  span: Span,
): Promise<[string, Tally[]][]> {
  const rows = await selectTallies(deps.db, { coupleId: world.id, seat: world.seat, ...span });
  const periods = new Map<string, Tally[]>();
  for (const { start, kind, count, title } of rows) {
    const tally = { kind, count, title: kind === "bloom" ? bloomTitle(Number(title)) : title };
    periods.set(start, [...(periods.get(start) ?? []), tally]);
  }
  return [...periods];
}

export async function listWeeks(
  visit: Visit,
  query: Parsed<typeof keepsakeApi.weeks, "query">,
): Promise<Parsed<typeof keepsakeApi.weeks, "response">> {
  const world = await worldToList(visit, query.coupleId);
  const [before] = readCursor(query.cursor, dayKey) ?? ["infinity"];
  const [extent] = await selectExtent(visit.deps.db, {
    coupleId: world.id,
    today: world.today,
    before,
  });
  if (!extent?.first || !extent.last) return { weeks: [], nextCursor: null };

  const from = addDays(mondayOf(extent.last), -7 * (WEEKS_PER_PAGE - 1));
  const periods = await tallyPeriods(visit, world, { unit: "week", from, to: extent.last });
  return {
    weeks: periods.map(([monday, tallies]) => ({
      week: isoWeekOf(monday),
      ...sumUp(monday, addDays(monday, 6), tallies),
    })),
    nextCursor: extent.first < from ? from : null,
  };
}

export async function readYear(
  visit: Visit,
  query: Parsed<typeof keepsakeApi.year, "query">,
): Promise<Parsed<typeof keepsakeApi.year, "response">> {
  const world = await worldToList(visit, query.coupleId);
  const lastYear = Number(world.today.slice(0, 4));
  const { year = lastYear } = query;
  const periods = await tallyPeriods(visit, world, {
    unit: "month",
    from: `${year}-01-01`,
    to: `${year}-12-31`,
  });
  return {
    year,
    firstYear: Number(world.pairedOn.slice(0, 4)),
    lastYear,
    months: periods.map(([first, tallies]) => ({
      month: first.slice(0, 7),
      ...sumUp(first, lastOfMonth(first), tallies),
    })),
  };
}
