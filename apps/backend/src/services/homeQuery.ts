import type { Home } from "@windowsill/shared/home";
import { eq, type SQL, sql } from "drizzle-orm";
import { prepared, type Slots } from "../db/prepared";
import { sessions } from "../db/schema/accounts";
import { doodles } from "../db/schema/gifts";
import { rituals } from "../db/schema/rituals";
import { couples, members } from "../db/schema/worlds";
import type { RitualHeading } from "../domain/ritualSeal";
import { headingColumns } from "./ritualStore";
import { joins, partners, worldColumns } from "./visit";

const selectHeadings = sql`
  select ${sql.join(Object.values(headingColumns), sql`, `)} from ${rituals}
  where ${rituals.coupleId} = ${couples.id}`;

function ritualOn(day: SQL): SQL<RitualHeading | null> {
  return sql`(select to_json(heading) from (${selectHeadings} and ${rituals.day} = ${day}) heading)`;
}

// The order of the states puts a reveal first, then what the partner has played. Each half of the
// union is one step into an index, however long the history.
function ritualBefore(day: SQL): SQL<RitualHeading | null> {
  const furthestAlong = sql`order by state desc, day desc limit 1`;
  const awaiting = (who: SQL): SQL =>
    sql`(${selectHeadings} and ${rituals.awaiting} = ${who} and ${rituals.day} < ${day} ${furthestAlong})`;
  return sql`(
    select to_json(heading) from (
      ${awaiting(sql`${members.seat}`)} union all ${awaiting(sql`'both'`)} ${furthestAlong}
    ) heading)`;
}

/** The partner's newest doodle, for a query that joins `couples` and `partners`. */
export const latestDoodle = sql<Omit<NonNullable<Home["doodle"]>, "imageUrl"> | null>`(
  select json_build_object('id', ${doodles.id}, 'createdAt', ${doodles.createdAt}) from ${doodles}
  where ${doodles.userId} = ${partners.userId} and ${doodles.coupleId} = ${couples.id}
  order by ${doodles.createdAt} desc limit 1)`;

/**
 * The sign-in and all of Home in one statement, because a round trip costs more than any of its
 * parts. With no `day`, it reads the last day that has a ritual.
 */
export const selectHome = prepared(
  (db, slots: Slots<{ tokenHash: string; day: string | null }>) => {
    const day = sql`coalesce(${slots.day}, ${couples.filledThrough})`;
    return db
      .select({
        member: { seat: members.seat, name: members.displayName, notices: members.notices },
        partner: { name: partners.displayName, timezone: partners.timezone },
        couple: {
          ...worldColumns.couple,
          points: couples.points,
          streak: couples.streak,
          bestStreak: couples.bestStreak,
          lastActiveDay: couples.lastActiveDay,
          skippedDays: couples.skippedDays,
        },
        ritual: ritualOn(day),
        earlier: ritualBefore(day),
        doodle: latestDoodle,
      })
      .from(sessions)
      .leftJoin(members, joins.member)
      .leftJoin(couples, joins.couple)
      .leftJoin(partners, joins.partner)
      .where(eq(sessions.tokenHash, slots.tokenHash));
  },
);
