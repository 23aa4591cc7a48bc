import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import type { ZoneChange } from "../../domain/calendar";
import { actionKinds } from "../../domain/growth";
import type { NoticeBoard } from "../../domain/notices";
import { seats } from "../../domain/seats";
import { cascade, instant } from "../columns";
import { ofUser } from "./accounts";

export const coupleStatus = pgEnum("couple_status", ["pending", "active", "dissolved"]);

/** The plant and streak live here, under the lock that every change to a world takes. */
export const couples = pgTable("couples", {
  id: uuid().primaryKey().defaultRandom(),
  status: coupleStatus().notNull().default("pending"),
  inviteCode: text().unique("couples_invite_code_unique"),
  codeExpiresAt: instant().notNull(),
  startDate: date(),
  timezone: text().notNull(),
  zoneChange: jsonb().$type<ZoneChange>(),
  skippedDays: text().array().notNull().default([]),
  /** While pending, this and the next two hold the day on which the world was started. */
  pairedOn: date().notNull(),
  /** The last day whose ritual and milestones exist. */
  filledThrough: date().notNull(),
  plantedOn: date().notNull(),
  /** Growth over all the couple's plants, from which the present one follows. */
  points: integer().notNull().default(0),
  streak: integer().notNull().default(0),
  bestStreak: integer().notNull().default(0),
  lastActiveDay: date(),
  ritualsRevealed: integer().notNull().default(0),
  endedAt: instant(),
});
export type Couple = typeof couples.$inferSelect;

export const ofCouple = {
  coupleId: uuid()
    .notNull()
    .references(() => couples.id, cascade),
};

export const members = pgTable(
  "members",
  {
    ...ofCouple,
    ...ofUser,
    seat: text({ enum: seats }).notNull(),
    /** False once the world has closed, when the name and zone stop following the account's. */
    current: boolean().notNull().default(true),
    displayName: text().notNull(),
    timezone: text().notNull(),
    /** What they have yet to look at. It is here because Home reads this row anyway. */
    notices: jsonb().$type<NoticeBoard>().notNull().default({}),
  },
  (table) => [
    primaryKey({ columns: [table.coupleId, table.seat] }),
    index().on(table.userId),
    uniqueIndex("members_one_current_world").on(table.userId).where(sql`${table.current}`),
  ],
);

export const actionKind = pgEnum("action_kind", actionKinds);

/** One row per growth point. */
export const actions = pgTable(
  "actions",
  {
    ...ofCouple,
    /** Counts up from 1 over all of a couple's plants. */
    point: integer().notNull(),
    seat: text({ enum: seats }).notNull(),
    kind: actionKind().notNull(),
    day: date().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.coupleId, table.day, table.point] })],
);
