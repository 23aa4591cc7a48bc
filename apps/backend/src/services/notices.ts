import type { Notice, NoticeKind } from "@windowsill/shared/home";
import { and, eq, lte } from "drizzle-orm";
import { prepared, preparedInsert, type Slots } from "../db/prepared";
import { notices } from "../db/schema/worlds";
import type { Seat } from "../domain/seats";
import type { Change } from "./change";
import { receive, type Send } from "./sends";

type Reference = { coupleId: string; refId: string };

/** Puts a badge on Home for the person in `seat`. */
export const leaveNotice = preparedInsert(notices, [
  "coupleId",
  "seat",
  "kind",
  "refId",
  "at",
  "detail",
]);

const deleteAbout = prepared((db, { coupleId, refId }: Slots<Reference>) =>
  db.delete(notices).where(and(eq(notices.coupleId, coupleId), eq(notices.refId, refId))),
);

const deleteUpTo = prepared((db, slots: Slots<Reference & { seat: Seat; kind: NoticeKind }>) => {
  const sameKind = and(
    eq(notices.coupleId, slots.coupleId),
    eq(notices.seat, slots.seat),
    eq(notices.kind, slots.kind),
  );
  const dismissedAt = db
    .select({ at: notices.at })
    .from(notices)
    .where(and(sameKind, eq(notices.refId, slots.refId)))
    .orderBy(notices.at)
    .limit(1);
  return db.delete(notices).where(and(sameKind, lte(notices.at, dismissedAt)));
});

/** Takes back both partners' notices about something. */
export async function withdrawNotices({ tx, world }: Change, refId: string): Promise<void> {
  await deleteAbout(tx, { coupleId: world.id, refId });
}

export function dismissNotice(
  send: Send,
  { kind, id }: Pick<Notice, "kind" | "id">,
): Promise<void> {
  return receive(send, async ({ tx, world }) => {
    await deleteUpTo(tx, { coupleId: world.id, seat: world.seat, kind, refId: id });
  });
}
