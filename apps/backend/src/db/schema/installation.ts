import { boolean, pgTable } from "drizzle-orm/pg-core";
import { instant } from "../columns";

/** One row, which says when this database was first migrated. No older file can be its own. */
export const installation = pgTable("installation", {
  only: boolean().primaryKey().default(true),
  createdAt: instant().notNull().defaultNow(),
});
