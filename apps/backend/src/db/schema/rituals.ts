import type { Prompt } from "@windowsill/shared/rituals";
import { sql } from "drizzle-orm";
import {
  date,
  index,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { seats } from "../../domain/seats";
import { cascade, instant } from "../columns";
import { ofUser } from "./accounts";
import { ofCouple } from "./worlds";

export const ritualType = pgEnum("ritual_type", ["picks", "wyr", "question"]);
export const ritualState = pgEnum("ritual_state", ["open", "half", "revealed"]);

export const rituals = pgTable(
  "rituals",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ofCouple,
    day: date().notNull(),
    type: ritualType().notNull(),
    state: ritualState().notNull().default("open"),
    /** Who has yet to play it or, once it is revealed, to open it. */
    awaiting: text({ enum: [...seats, "both"] }).default("both"),
    bankId: text().notNull(),
    // The wording is copied from the bank, so that editing the bank changes no memory.
    title: text().notNull(),
    talk: text().notNull(),
    prompts: json().$type<Prompt[]>().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.coupleId, table.day),
    index("rituals_unfinished")
      .on(table.coupleId, table.awaiting, table.state, table.day)
      .where(sql`${table.awaiting} is not null`),
  ],
);

export const answers = pgTable(
  "answers",
  {
    ritualId: uuid()
      .notNull()
      .references(() => rituals.id, cascade),
    ...ofUser,
    coupleId: uuid().notNull(),
    values: text().array().notNull(),
    because: text(),
    line: text(),
    submittedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ritualId, table.userId] }), index().on(table.userId)],
);
