import { type Doodle, doodlesApi } from "@windowsill/shared/doodles";
import { type Parsed, pathTo } from "@windowsill/shared/endpoint";
import { and, desc, eq, sql } from "drizzle-orm";
import { prepared, preparedInsert, type Slots } from "../db/prepared";
import { doodles } from "../db/schema/gifts";
import { AFTER_ALL, cutPage, readCursor, type TimeKey, timeKey } from "../lib/paging";
import { toDoodle } from "../lib/pictures";
import { Refusal } from "../lib/refusal";
import { withWorld, worldToList } from "./access";
import { recordAction } from "./actions";
import { alertPartner, announce, changeWorld } from "./change";
import { readFile, receiveWithFile, removeFiles } from "./files";
import { leaveNotice, withdrawNotice } from "./notices";
import { destinationOf, type Send } from "./sends";
import type { Visit } from "./visit";

const PAGE_SIZE = 24;

const insertDoodle = preparedInsert(doodles, ["id", "coupleId", "userId", "createdAt"]);

const findDoodle = prepared((db, { id }: Slots<{ id: string }>) =>
  db.select().from(doodles).where(eq(doodles.id, id)),
);

const deleteDoodle = prepared((db, { id }: Slots<{ id: string }>) =>
  db.delete(doodles).where(eq(doodles.id, id)),
);

const selectPage = prepared((db, { coupleId, at, id }: Slots<TimeKey & { coupleId: string }>) =>
  db
    .select()
    .from(doodles)
    .where(
      and(
        eq(doodles.coupleId, coupleId),
        sql`(${doodles.createdAt}, ${doodles.id}) < (${at}, ${id})`,
      ),
    )
    .orderBy(desc(doodles.createdAt), desc(doodles.id))
    .limit(PAGE_SIZE + 1),
);

function viewDoodle({ id, userId, createdAt }: typeof doodles.$inferSelect, visit: Visit): Doodle {
  return {
    id,
    imageUrl: pathTo(doodlesApi.image, id),
    fromMe: userId === visit.userId,
    createdAt: createdAt.toISOString(),
  };
}

export async function sendDoodle(send: Send, upload: () => Promise<Buffer>): Promise<Doodle> {
  const coupleId = destinationOf(send).id;
  return receiveWithFile(send, await toDoodle(await upload()), async (delivery, id) => {
    const doodle = { id, coupleId, userId: send.userId, createdAt: send.now };
    await insertDoodle(delivery.tx, doodle);
    await leaveNotice(delivery, { kind: "doodle", id });
    await recordAction(delivery, "doodle");
    announce(delivery, { type: "doodle_confirmed", doodleId: id });
    alertPartner(delivery, "doodle", id);
    return viewDoodle(doodle, send);
  });
}

export async function listDoodles(
  visit: Visit,
  query: Parsed<typeof doodlesApi.list, "query">,
): Promise<Parsed<typeof doodlesApi.list, "response">> {
  const world = await worldToList(visit, query.coupleId);
  const [at, id] = readCursor(query.cursor, timeKey) ?? AFTER_ALL;
  const rows = await selectPage(visit.deps.db, { coupleId: world.id, at, id });
  const views = rows.map((row) => viewDoodle(row, visit));
  const { page, nextCursor } = cutPage(views, PAGE_SIZE, (last) => [last.createdAt, last.id]);
  return { doodles: page, nextCursor };
}

export async function readDoodleImage(visit: Visit, id: string): Promise<Uint8Array> {
  await withWorld(visit, await findDoodle(visit.deps.db, { id }));
  return readFile(visit.deps, id);
}

export async function removeDoodle(visit: Visit, id: string): Promise<void> {
  const [doodle, world] = await withWorld(visit, await findDoodle(visit.deps.db, { id }));
  if (doodle.userId !== visit.userId) throw new Refusal("not_yours");
  await changeWorld(visit, world, async (change) => {
    await deleteDoodle(change.tx, { id });
    await withdrawNotice(change, "doodle", id);
    announce(change, { type: "doodle_deleted", doodleId: id });
  });
  await removeFiles(visit.deps, [id]);
}
