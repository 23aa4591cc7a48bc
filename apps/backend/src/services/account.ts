import type { accountApi, Me } from "@windowsill/shared/account";
import type { Parsed } from "@windowsill/shared/endpoint";
import { and, desc, eq, sql } from "drizzle-orm";
import { prepared, type Slots } from "../db/prepared";
import { users } from "../db/schema/accounts";
import { couples, members } from "../db/schema/worlds";
import { Refusal } from "../lib/refusal";
import { joins, partners, type Visit } from "./visit";

const selectAccountWorlds = prepared((db, { userId }: Slots<{ userId: string }>) =>
  db
    .select({
      account: {
        id: users.id,
        email: users.email,
        displayName: users.displayName,
        timezone: users.timezone,
        mutedTopics: users.mutedTopics,
        reminderHour: users.reminderHour,
        hasPassword: sql<boolean>`${users.passwordHash} is not null`,
      },
      couple: {
        id: couples.id,
        status: couples.status,
        inviteCode: couples.inviteCode,
        codeExpiresAt: couples.codeExpiresAt,
        pairedOn: couples.pairedOn,
        lastDay: couples.filledThrough,
      },
      partnerName: partners.displayName,
    })
    .from(users)
    .leftJoin(members, eq(members.userId, users.id))
    .leftJoin(couples, eq(couples.id, members.coupleId))
    .leftJoin(partners, joins.partner)
    .where(eq(users.id, userId))
    .orderBy(desc(couples.endedAt)),
);

export async function readAccount({ deps, userId, now }: Visit): Promise<Me> {
  const rows = await selectAccountWorlds(deps.db, { userId });
  if (!rows[0]) throw new Refusal("signed_out");
  const current = rows.find(({ couple }) => couple?.status !== "dissolved")?.couple;
  return {
    ...rows[0].account,
    coupleId: current?.id ?? null,
    invite:
      current?.status === "pending" && current.inviteCode
        ? {
            inviteCode: current.inviteCode,
            codeExpiresAt: current.codeExpiresAt.toISOString(),
            expired: current.codeExpiresAt <= now,
          }
        : null,
    pastWorlds: rows.flatMap(({ couple, partnerName }) =>
      couple?.status === "dissolved"
        ? { id: couple.id, partnerName, pairedOn: couple.pairedOn, endedOn: couple.lastDay }
        : [],
    ),
  };
}

export async function updateAccount(
  visit: Visit,
  changes: Parsed<typeof accountApi.update, "body">,
): Promise<Me> {
  const { deps, userId, world } = visit;
  if (Object.keys(changes).length === 0) return readAccount(visit);
  const { displayName, timezone } = changes;
  const partnerSeesIt = displayName !== undefined || timezone !== undefined;
  await deps.transaction(async (tx) => {
    await tx.update(users).set(changes).where(eq(users.id, userId));
    if (!partnerSeesIt) return;
    await tx
      .update(members)
      .set({ displayName, timezone })
      .where(and(eq(members.userId, userId), sql`${members.current}`));
  });
  if (partnerSeesIt && world?.partner) {
    const to = [userId, world.partner.id];
    deps.events.publish({ to, event: { type: "world_changed", coupleId: world.id } });
  }
  return readAccount(visit);
}
