import type { Topic } from "@windowsill/shared/account";
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { cascade, instant } from "../columns";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().unique(),
  passwordHash: text(),
  appleSubject: text().unique("users_apple_subject_unique"),
  appleRefreshToken: text(),
  displayName: text(),
  timezone: text().notNull().default("UTC"),
  mutedTopics: text().array().$type<Topic[]>().notNull().default([]),
  reminderHour: smallint(),
  createdAt: instant().notNull(),
});

/** Deleting an account deletes every row that has this column. */
export const ofUser = {
  userId: uuid()
    .notNull()
    .references(() => users.id, cascade),
};

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ofUser,
    tokenHash: text().notNull().unique("sessions_token_hash_unique"),
    widgetTokenHash: text().unique("sessions_widget_token_hash_unique"),
    pushToken: text().unique("sessions_push_token_unique"),
    deviceName: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** One row per idempotency key. `result` never holds an answer, a line or a note. */
export const receipts = pgTable(
  "receipts",
  { ...ofUser, key: text().notNull(), result: jsonb(), createdAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.key] }), index().on(table.createdAt)],
);

/** Sign-in codes and Apple nonces. A code is hashed with its address, which is not kept. */
export const oneTimeSecrets = pgTable("one_time_secrets", {
  hash: text().primaryKey(),
  expiresAt: instant().notNull(),
});

/** Tries since `startedAt`. The key is a hash, so that no address is kept. */
export const throttles = pgTable("throttles", {
  key: text().primaryKey(),
  tries: integer().notNull(),
  startedAt: instant().notNull(),
});
