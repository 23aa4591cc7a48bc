import { randomUUID } from "node:crypto";
import type { DateEntry, datesApi } from "@windowsill/shared/dates";
import type { Parsed } from "@windowsill/shared/endpoint";
import { limits } from "@windowsill/shared/limits";
import { and, count, eq } from "drizzle-orm";
import { prepared, preparedInsert, type Slots } from "../db/prepared";
import { dates } from "../db/schema/keepsake";
import { nextOccurrence } from "../domain/anniversaries";
import { daysBetween } from "../domain/days";
import { Refusal } from "../lib/refusal";
import { worldToList } from "./access";
import { announce, type Change, changeActiveWorld } from "./change";
import { receive, type Send } from "./sends";
import type { Visit } from "./visit";

type StoredDate = Omit<DateEntry, "nextOn">;

const columns = {
  id: dates.id,
  title: dates.title,
  date: dates.date,
  yearly: dates.yearly,
  kind: dates.kind,
};

const selectAll = prepared((db, { coupleId }: Slots<{ coupleId: string }>) =>
  db.select(columns).from(dates).where(eq(dates.coupleId, coupleId)),
);

const selectOne = prepared((db, { coupleId, id }: Slots<{ coupleId: string; id: string }>) =>
  db
    .select(columns)
    .from(dates)
    .where(and(eq(dates.id, id), eq(dates.coupleId, coupleId))),
);

const countCustom = prepared((db, { coupleId }: Slots<{ coupleId: string }>) =>
  db
    .select({ count: count() })
    .from(dates)
    .where(and(eq(dates.coupleId, coupleId), eq(dates.kind, "custom"))),
);

const insertDate = preparedInsert(dates, ["id", "coupleId", "kind", "title", "date", "yearly"]);

const updateDate = prepared((db, { id, title, date, yearly }: Slots<StoredDate>) =>
  db.update(dates).set({ title, date, yearly }).where(eq(dates.id, id)),
);

const deleteDate = prepared((db, { id }: Slots<{ id: string }>) =>
  db.delete(dates).where(eq(dates.id, id)),
);

function withNextOn(entry: StoredDate, today: string): DateEntry {
  return { ...entry, nextOn: nextOccurrence(entry, today) };
}

function soonestThenLatest(one: DateEntry, other: DateEntry): number {
  if (one.nextOn && other.nextOn) return daysBetween(other.nextOn, one.nextOn);
  if (one.nextOn || other.nextOn) return one.nextOn ? -1 : 1;
  return daysBetween(one.date, other.date);
}

async function findEditable({ tx, world }: Change, id: string): Promise<StoredDate> {
  const [entry] = await selectOne(tx, { coupleId: world.id, id });
  if (!entry) throw new Refusal("not_found");
  if (entry.kind === "milestone") throw new Refusal("not_yours", "A milestone can’t be changed.");
  return entry;
}

export async function listDates(
  visit: Visit,
  coupleId: string | undefined,
): Promise<Parsed<typeof datesApi.list, "response">> {
  const { id, today } = await worldToList(visit, coupleId);
  const rows = await selectAll(visit.deps.db, { coupleId: id });
  return { today, dates: rows.map((entry) => withNextOn(entry, today)).sort(soonestThenLatest) };
}

export function addDate(
  send: Send,
  fields: Parsed<typeof datesApi.add, "body">,
): Promise<DateEntry> {
  return receive(send, async (delivery) => {
    const { tx, world } = delivery;
    const [kept] = await countCustom(tx, { coupleId: world.id });
    if (kept && kept.count >= limits.datesPerWorld) {
      throw new Refusal("bad_input", `A world can keep up to ${limits.datesPerWorld} dates.`);
    }
    const entry: StoredDate = { id: randomUUID(), kind: "custom", ...fields };
    await insertDate(tx, { ...entry, coupleId: world.id });
    announce(delivery, { type: "dates_changed" });
    return withNextOn(entry, world.today);
  });
}

export function editDate(
  visit: Visit,
  id: string,
  changes: Parsed<typeof datesApi.edit, "body">,
): Promise<DateEntry> {
  return changeActiveWorld(visit, async (change) => {
    const entry = { ...(await findEditable(change, id)), ...changes };
    await updateDate(change.tx, entry);
    announce(change, { type: "dates_changed" });
    return withNextOn(entry, change.world.today);
  });
}

export function removeDate(visit: Visit, id: string): Promise<void> {
  return changeActiveWorld(visit, async (change) => {
    await deleteDate(change.tx, await findEditable(change, id));
    announce(change, { type: "dates_changed" });
  });
}
