import { entryKinds } from "@windowsill/shared/keepsake";
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { ofCouple } from "./worlds";

export const entryKind = pgEnum("entry_kind", entryKinds);

export const keepsakeEntries = pgTable(
  "keepsake_entries",
  {
    id: uuid().notNull().defaultRandom(),
    ...ofCouple,
    day: date().notNull(),
    /** Orders the entries of one day. */
    position: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    kind: entryKind().notNull(),
    /** The ritual, moment, note, bloom or date that the entry is about. */
    refId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.coupleId, table.day, table.position] }),
    uniqueIndex().on(table.refId, table.kind),
  ],
);

export const blooms = pgTable(
  "blooms",
  {
    id: uuid().primaryKey(),
    ...ofCouple,
    generation: integer().notNull(),
    /** How many days the plant took to grow. */
    days: integer().notNull(),
  },
  (table) => [uniqueIndex().on(table.coupleId, table.generation)],
);

export const dateKind = pgEnum("date_kind", ["custom", "milestone"]);

export const dates = pgTable(
  "dates",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ofCouple,
    kind: dateKind().notNull(),
    title: text().notNull(),
    date: date().notNull(),
    yearly: boolean().notNull(),
  },
  (table) => [index().on(table.coupleId)],
);
