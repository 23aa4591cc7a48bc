import { type SQL, sql } from "drizzle-orm";
import type { PgInsertValue, PgTable } from "drizzle-orm/pg-core";
import type { Db } from "./database";

/** A placeholder for each value that a prepared query takes. */
export type Slots<Values> = { [Name in keyof Values]: SQL<Values[Name]> };

type Prepared<Values, Result> = (db: Db, values: Values) => Promise<Result>;

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

const slots = new Proxy({}, { get: (_, name: string) => sql`${sql.placeholder(name)}` });

/** A query that is built once. Its values reach the driver as they are. */
export function prepared<Values extends object, Result>(
  build: (db: Db, slots: Slots<Values>) => { prepare(name: string): Statement<Result> },
): Prepared<Values, Result> {
  const statements = new WeakMap<Db, Statement<Result>>();
  return (db, values) => {
    let statement = statements.get(db);
    if (!statement) {
      statement = build(db, slots as Slots<Values>).prepare("");
      statements.set(db, statement);
    }
    return statement.execute(values as Record<string, unknown>);
  };
}

export function preparedInsert<Table extends PgTable, Name extends keyof Table["$inferSelect"]>(
  table: Table,
  columns: Name[],
): Prepared<Pick<Table["$inferSelect"], Name>, unknown> {
  return prepared((db, row: Slots<Pick<Table["$inferSelect"], Name>>) => {
    const values = Object.fromEntries(columns.map((name) => [name, row[name]]));
    return db.insert(table).values(values as PgInsertValue<Table>);
  });
}
