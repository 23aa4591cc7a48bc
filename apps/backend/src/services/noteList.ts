import type { Parsed } from "@windowsill/shared/endpoint";
import type { notesApi } from "@windowsill/shared/notes";
import { and, desc, eq, isNotNull, isNull, ne, or, sql } from "drizzle-orm";
import { z } from "zod";
import { prepared, type Slots } from "../db/prepared";
import { notes } from "../db/schema/gifts";
import { viewNote } from "../domain/noteSeal";
import { AFTER_ALL, BEFORE_ALL, cutPage, readCursor, type TimeKey, timeKey } from "../lib/paging";
import { worldToList } from "./access";
import type { Visit } from "./visit";

const PAGE_SIZE = 20;
const cursorKey = z.tuple([z.enum(["waiting", "rest"]), ...timeKey.def.items]);

type Place = TimeKey & { coupleId: string; userId: string; endedAt: Date | null };

/** What `viewNote` takes. */
export const storedNoteColumns = {
  id: notes.id,
  userId: notes.userId,
  body: notes.body,
  createdAt: notes.createdAt,
  openAt: notes.openAt,
  openedAt: notes.openedAt,
};

const selectWaiting = prepared((db, { coupleId, userId, endedAt, at, id }: Slots<Place>) =>
  db
    .select(storedNoteColumns)
    .from(notes)
    .where(
      and(
        eq(notes.coupleId, coupleId),
        ne(notes.userId, userId),
        isNull(notes.openedAt),
        sql`${notes.openAt} <= coalesce(${endedAt}, ${notes.openAt})`,
        sql`(${notes.openAt}, ${notes.id}) > (${at}, ${id})`,
      ),
    )
    .orderBy(notes.openAt, notes.id)
    .limit(PAGE_SIZE + 1),
);

const selectRest = prepared((db, { coupleId, userId, at, id }: Slots<Place>) =>
  db
    .select(storedNoteColumns)
    .from(notes)
    .where(
      and(
        eq(notes.coupleId, coupleId),
        or(eq(notes.userId, userId), isNotNull(notes.openedAt)),
        sql`(${notes.createdAt}, ${notes.id}) < (${at}, ${id})`,
      ),
    )
    .orderBy(desc(notes.createdAt), desc(notes.id))
    .limit(PAGE_SIZE + 1),
);

/** Notes waiting to be opened come first, so that one written long ago is never buried. */
export async function listNotes(
  visit: Visit,
  query: Parsed<typeof notesApi.list, "query">,
): Promise<Parsed<typeof notesApi.list, "response">> {
  const { deps, userId, now } = visit;
  const world = await worldToList(visit, query.coupleId);
  const [part, ...key] = readCursor(query.cursor, cursorKey) ?? ["waiting", ...BEFORE_ALL];
  const from = ([at, id]: [string, string]): Place => ({
    coupleId: world.id,
    userId,
    endedAt: world.endedAt,
    at,
    id,
  });
  const rows = await Promise.all([
    part === "waiting" ? selectWaiting(deps.db, from(key)) : [],
    selectRest(deps.db, from(part === "rest" ? key : AFTER_ALL)),
  ]);
  const views = rows.flat().map((note) => viewNote(note, world, now));
  const { page, nextCursor } = cutPage(views, PAGE_SIZE, ({ body, openAt, createdAt, id }) =>
    body === null ? ["waiting", openAt, id] : ["rest", createdAt, id],
  );
  return { now: now.toISOString(), notes: page, nextCursor };
}
