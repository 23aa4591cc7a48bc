import { and, eq, ne, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { prepared, type Slots } from "../db/prepared";
import { sessions } from "../db/schema/accounts";
import { couples, members } from "../db/schema/worlds";
import type { Dependencies } from "../dependencies";
import { type Calendar, coupleDay } from "../domain/calendar";
import type { Seat } from "../domain/seats";
import { Refusal } from "../lib/refusal";
import { hashToken } from "../lib/tokens";

/** A couple's space as one of its members stands in it. Having one proves membership. */
export interface World {
  id: string;
  userId: string;
  seat: Seat;
  myName: string;
  /** Null once the partner's account is deleted. */
  partner: { id: string; name: string } | null;
  pairedOn: string;
  /** The couple's day, which stands still once the world has closed. */
  today: string;
  filledThrough: string;
  endedAt: Date | null;
}

/** One request by a signed-in person. Every service takes one and checks access first. */
export interface Visit {
  deps: Dependencies;
  now: Date;
  userId: string;
  sessionId: string;
  /** Null unless they are paired. */
  world: World | null;
}

export const partners = alias(members, "partners");

/** The joins from a sign-in to its current membership, that one's couple, and the other member. */
export const joins = {
  member: and(eq(members.userId, sessions.userId), sql`${members.current}`),
  couple: and(eq(couples.id, members.coupleId), sql`${couples.status} <> 'pending'`),
  partner: and(eq(partners.coupleId, couples.id), ne(partners.seat, members.seat)),
} satisfies Record<string, SQL | undefined>;

export const worldColumns = {
  member: { userId: members.userId, seat: members.seat, name: members.displayName },
  partner: { id: partners.userId, name: partners.displayName },
  couple: {
    id: couples.id,
    timezone: couples.timezone,
    pairedOn: couples.pairedOn,
    zoneChange: couples.zoneChange,
    filledThrough: couples.filledThrough,
    endedAt: couples.endedAt,
  },
};

interface WorldRow {
  member: { userId: string; seat: Seat; name: string } | null;
  partner: World["partner"];
  couple: (Calendar & Pick<World, "id" | "filledThrough" | "endedAt">) | null;
}

export function toWorld({ member, partner, couple }: WorldRow, now: Date): World | null {
  if (!member || !couple) return null;
  return {
    id: couple.id,
    userId: member.userId,
    seat: member.seat,
    myName: member.name,
    partner,
    pairedOn: couple.pairedOn,
    today: coupleDay(couple, couple.endedAt ?? now),
    filledThrough: couple.filledThrough,
    endedAt: couple.endedAt,
  };
}

const findVisitor = prepared((db, { tokenHash }: Slots<{ tokenHash: string }>) =>
  db
    .select({ sessionId: sessions.id, userId: sessions.userId, ...worldColumns })
    .from(sessions)
    .leftJoin(members, joins.member)
    .leftJoin(couples, joins.couple)
    .leftJoin(partners, joins.partner)
    .where(eq(sessions.tokenHash, tokenHash)),
);

export async function beginVisit(deps: Dependencies, token: string): Promise<Visit> {
  const [row] = await findVisitor(deps.db, { tokenHash: hashToken(token) });
  if (!row) throw new Refusal("signed_out");
  const now = deps.clock.now();
  return { deps, now, userId: row.userId, sessionId: row.sessionId, world: toWorld(row, now) };
}
