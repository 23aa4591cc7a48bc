import { randomUUID } from "node:crypto";
import type { Parsed } from "@windowsill/shared/endpoint";
import { limits } from "@windowsill/shared/limits";
import type { Moment, momentsApi } from "@windowsill/shared/moments";
import { addHours } from "date-fns/addHours";
import { and, desc, eq, exists, gt, or, sql } from "drizzle-orm";
import { prepared, preparedInsert, type Slots } from "../db/prepared";
import { moments, photos } from "../db/schema/gifts";
import { viewMoment } from "../domain/momentSeal";
import { AFTER_ALL, cutPage, readCursor, type TimeKey, timeKey } from "../lib/paging";
import { Refusal } from "../lib/refusal";
import { withWorld, worldToList } from "./access";
import { alertPartner, announce } from "./change";
import { findMoment, setMomentState, storedAsOpen, storedMomentColumns } from "./momentStore";
import { leaveNotice } from "./notices";
import { receive, type Send } from "./sends";
import type { Visit } from "./visit";

const PAGE_SIZE = 10;

const findOpen = prepared((db, { coupleId }: Slots<{ coupleId: string }>) =>
  db
    .select(storedMomentColumns)
    .from(moments)
    .where(and(eq(moments.coupleId, coupleId), storedAsOpen)),
);

const insertMoment = preparedInsert(moments, [
  "id",
  "coupleId",
  "prompt",
  "startedBy",
  "startedAt",
  "expiresAt",
]);

const selectPage = prepared(
  (
    db,
    {
      coupleId,
      userId,
      now,
      at,
      id,
    }: Slots<TimeKey & { coupleId: string; userId: string; now: Date }>,
  ) => {
    const somethingToShow = or(eq(moments.state, "revealed"), eq(photos.userId, userId));
    const worthListing = or(
      and(storedAsOpen, gt(moments.expiresAt, now)),
      exists(
        db
          .select()
          .from(photos)
          .where(and(eq(photos.momentId, moments.id), somethingToShow)),
      ),
    );
    const older = sql`(${moments.startedAt}, ${moments.id}) < (${at}, ${id})`;
    return db
      .select(storedMomentColumns)
      .from(moments)
      .where(and(eq(moments.coupleId, coupleId), older, worthListing))
      .orderBy(desc(moments.startedAt), desc(moments.id))
      .limit(PAGE_SIZE + 1);
  },
);

export function startMoment(send: Send, prompt: string): Promise<{ id: string }> {
  return receive(send, async (delivery) => {
    const { tx, world, userId, now } = delivery;
    const [last] = await findOpen(tx, { coupleId: world.id });
    if (last && viewMoment(last, userId, now).state === "open") throw new Refusal("moment_open");
    if (last) await setMomentState(tx, { id: last.id, state: "expired" });

    const id = randomUUID();
    const expiresAt = addHours(now, limits.momentHours);
    await insertMoment(tx, {
      id,
      coupleId: world.id,
      prompt,
      startedBy: userId,
      startedAt: now,
      expiresAt,
    });
    await leaveNotice(delivery, { kind: "moment", id, detail: "open", until: expiresAt });
    announce(delivery, { type: "moment_started", momentId: id });
    alertPartner(delivery, "moment", id);
    return { id };
  });
}

export async function readMoment(visit: Visit, id: string): Promise<Moment> {
  const [moment] = await withWorld(visit, await findMoment(visit.deps.db, { id }));
  return viewMoment(moment, visit.userId, visit.now);
}

export async function listMoments(
  visit: Visit,
  query: Parsed<typeof momentsApi.list, "query">,
): Promise<Parsed<typeof momentsApi.list, "response">> {
  const { deps, userId, now } = visit;
  const world = await worldToList(visit, query.coupleId);
  const [at, id] = readCursor(query.cursor, timeKey) ?? AFTER_ALL;
  const rows = await selectPage(deps.db, { coupleId: world.id, userId, now, at, id });
  const views = rows.map((row) => viewMoment(row, userId, now));
  const { page, nextCursor } = cutPage(views, PAGE_SIZE, (last) => [last.startedAt, last.id]);
  return { now: now.toISOString(), moments: page, nextCursor };
}
