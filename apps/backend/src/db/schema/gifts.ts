import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { cascade, instant } from "../columns";
import { ofUser, users } from "./accounts";
import { ofCouple } from "./worlds";

const gift = {
  id: uuid().primaryKey().defaultRandom(),
  ...ofCouple,
  ...ofUser,
  createdAt: instant().notNull(),
};

/** A doodle's id also names its file. */
export const doodles = pgTable("doodles", gift, (table) => [
  index().on(table.coupleId, table.createdAt, table.id),
  index().on(table.userId, table.coupleId, table.createdAt),
]);

export const nudges = pgTable(
  "nudges",
  { ...gift, day: date().notNull(), emoji: text() },
  (table) => [index().on(table.userId, table.day), index().on(table.coupleId, table.day)],
);

export const notes = pgTable(
  "notes",
  {
    ...gift,
    body: text().notNull(),
    openAt: instant().notNull(),
    openedAt: instant(),
    /** Whether the recipient has been told that its time has come. */
    announced: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.coupleId, table.createdAt, table.id),
    index().on(table.userId),
    index("notes_unopened")
      .on(table.coupleId, table.openAt, table.id)
      .where(sql`${table.openedAt} is null`),
    index("notes_unannounced").on(table.openAt).where(sql`not ${table.announced}`),
  ],
);

export const momentState = pgEnum("moment_state", ["open", "revealed", "expired"]);

export const moments = pgTable(
  "moments",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ofCouple,
    prompt: text(),
    state: momentState().notNull().default("open"),
    startedBy: uuid().references(() => users.id, { onDelete: "set null" }),
    startedAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index().on(table.coupleId, table.startedAt, table.id),
    index().on(table.startedBy),
    uniqueIndex("moments_one_open").on(table.coupleId).where(sql`${table.state} = 'open'`),
  ],
);

/** A photo's id also names its file. */
export const photos = pgTable(
  "photos",
  {
    ...gift,
    momentId: uuid()
      .notNull()
      .references(() => moments.id, cascade),
  },
  (table) => [
    uniqueIndex().on(table.momentId, table.userId),
    index().on(table.userId),
    index().on(table.coupleId),
  ],
);
