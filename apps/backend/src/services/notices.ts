import type { Notice, NoticeKind } from "@windowsill/shared/home";
import { and, eq, lte } from "drizzle-orm";
import { prepared, preparedInsert, type Slots } from "../db/prepared";
import { notices } from "../db/schema/worlds";
import { otherSeat, type Seat } from "../domain/seats";
import type { Change } from "./change";
import { receive, type Send } from "./sends";

type Reference = { coupleId: string; refId: string };

interface NewNotice {
  kind: NoticeKind;
  refId: string;
  seat?: Seat;
  at?: Date;
  until?: Date | null;
  detail?: string | null;
}

const insertNotice = preparedInsert(notices, [
  "coupleId",
  "seat",
  "kind",
  "refId",
  "at",
  "until",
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

/** Puts a badge on Home: the partner's, from now on, unless the notice says otherwise. */
export async function leaveNotice({ tx, world, now }: Change, notice: NewNotice): Promise<void> {
  const usual = { seat: otherSeat(world.seat), at: now, until: null, detail: null };
  await insertNotice(tx, { coupleId: world.id, ...usual, ...notice });
}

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
