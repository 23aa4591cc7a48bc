import { and, eq, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { prepared, type Slots } from "../db/prepared";
import { users } from "../db/schema/accounts";
import { members } from "../db/schema/worlds";
import type { Seat } from "../domain/seats";

type Member = {
  coupleId: string;
  userId: string;
  seat: Seat;
  displayName: string;
  timezone: string;
};

const lockUser = prepared((db, { userId }: Slots<{ userId: string }>) =>
  db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update"),
);

const selectCurrent = prepared((db, { userId }: Slots<{ userId: string }>) =>
  db
    .select({ coupleId: members.coupleId })
    .from(members)
    .where(and(eq(members.userId, userId), sql`${members.current}`)),
);

const selectMembers = prepared((db, { coupleId }: Slots<{ coupleId: string }>) =>
  db.select({ userId: members.userId }).from(members).where(eq(members.coupleId, coupleId)),
);

/** Seats a person in a world. The name and zone that they arrive with become their account's. */
export const seatMember = prepared(
  (db, { coupleId, userId, seat, displayName, timezone }: Slots<Member>) => {
    const seated = db.insert(members).values({ coupleId, userId, seat, displayName, timezone });
    return db
      .with(db.$with("seated").as(seated))
      .update(users)
      .set({ displayName, timezone })
      .where(eq(users.id, userId));
  },
);

/** Makes one person's changes of world take turns, and gives the couple that they are in. */
export async function lockMembership(tx: Db, userId: string): Promise<string | undefined> {
  await lockUser(tx, { userId });
  const [member] = await selectCurrent(tx, { userId });
  return member?.coupleId;
}

export async function memberIdsOf(tx: Db, coupleId: string): Promise<string[]> {
  return (await selectMembers(tx, { coupleId })).map(({ userId }) => userId);
}
