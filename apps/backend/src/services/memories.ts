import type { Parsed } from "@windowsill/shared/endpoint";
import { chosenDay } from "@windowsill/shared/fields";
import type { EntryKind, keepsakeApi } from "@windowsill/shared/keepsake";
import { type AnyColumn, and, between, desc, eq, type SQL, sql } from "drizzle-orm";
import { z } from "zod";
import type { Db } from "../db/database";
import { prepared, type Slots } from "../db/prepared";
import { moments, notes } from "../db/schema/gifts";
import { blooms, dates, keepsakeEntries as entries } from "../db/schema/keepsake";
import { rituals } from "../db/schema/rituals";
import { type Card, noteCard, photoCard, ritualCard } from "../domain/keepsakeCards";
import { cutPage, readCursor } from "../lib/paging";
import { worldToList } from "./access";
import { storedMomentColumns } from "./momentStore";
import { storedNoteColumns } from "./noteList";
import { storedRitualColumns } from "./ritualStore";
import type { Visit, World } from "./visit";

const PAGE_SIZE = 12;
const cursorKey = z.tuple([chosenDay("The cursor"), z.coerce.number().int()]);

type Ids = Slots<{ ids: string[] }>;
type Place = { coupleId: string; from: string; to: string; day: string; position: number };
type CardLoader = (visit: Visit, world: World, ids: string[]) => Promise<[string, Card | null][]>;

const selectPage = prepared((db, { coupleId, from, to, day, position }: Slots<Place>) =>
  db
    .select({
      id: entries.id,
      day: entries.day,
      position: entries.position,
      kind: entries.kind,
      refId: entries.refId,
    })
    .from(entries)
    .where(
      and(
        eq(entries.coupleId, coupleId),
        between(entries.day, from, to),
        sql`(${entries.day}, ${entries.position}) < (${day}, ${position})`,
      ),
    )
    .orderBy(desc(entries.day), desc(entries.position))
    .limit(PAGE_SIZE + 1),
);

function among(column: AnyColumn, { ids }: Ids): SQL {
  return sql`${column} = any(${ids})`;
}

function loader<Row extends { id: string }>(
  select: (db: Db, values: { ids: string[] }) => Promise<Row[]>,
  toCard: (row: Row, world: World, now: Date) => Card | null,
): CardLoader {
  return async ({ deps, now }, world, ids) =>
    (await select(deps.db, { ids })).map((row) => [row.id, toCard(row, world, now)]);
}

const selectRituals = prepared((db, ids: Ids) =>
  db.select(storedRitualColumns).from(rituals).where(among(rituals.id, ids)),
);
const selectMoments = prepared((db, ids: Ids) =>
  db.select(storedMomentColumns).from(moments).where(among(moments.id, ids)),
);
const selectNotes = prepared((db, ids: Ids) =>
  db.select(storedNoteColumns).from(notes).where(among(notes.id, ids)),
);
const selectBlooms = prepared((db, ids: Ids) =>
  db.select().from(blooms).where(among(blooms.id, ids)),
);
const selectDates = prepared((db, ids: Ids) => db.select().from(dates).where(among(dates.id, ids)));

const cardLoaders: Record<EntryKind, CardLoader> = {
  ritual: loader(selectRituals, ritualCard),
  match: async (_visit, _world, ids) => ids.map((id) => [id, { kind: "match", ritualId: id }]),
  photo: loader(selectMoments, photoCard),
  note: loader(selectNotes, noteCard),
  bloom: loader(selectBlooms, ({ generation, days }) => ({ kind: "bloom", generation, days })),
  milestone: loader(selectDates, ({ title }) => ({ kind: "milestone", title })),
};

export async function listMemories(
  visit: Visit,
  query: Parsed<typeof keepsakeApi.memories, "query">,
): Promise<Parsed<typeof keepsakeApi.memories, "response">> {
  const world = await worldToList(visit, query.coupleId);
  const { from = world.pairedOn, to = world.today } = query;
  const [day, position] = readCursor(query.cursor, cursorKey) ?? ["infinity", 0];
  const rows = await selectPage(visit.deps.db, { coupleId: world.id, from, to, day, position });
  const { page, nextCursor } = cutPage(rows, PAGE_SIZE, (last) => [last.day, last.position]);

  const cards = new Map<string, Card | null>();
  await Promise.all(
    [...new Set(page.map(({ kind }) => kind))].map(async (kind) => {
      const ids = page.filter((entry) => entry.kind === kind).map(({ refId }) => refId);
      for (const [id, card] of await cardLoaders[kind](visit, world, ids))
        cards.set(kind + id, card);
    }),
  );
  const shown = page.flatMap((entry) => {
    const card = cards.get(entry.kind + entry.refId);
    return card ? { id: entry.id, day: entry.day, ...card } : [];
  });
  return { entries: shown, nextCursor };
}
