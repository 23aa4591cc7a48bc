import { drizzle, type PgRemoteDatabase, type RemoteCallback } from "drizzle-orm/pg-proxy";
import type { Sql } from "postgres";

/** Drizzle, on the pool or inside one transaction. */
export type Db = PgRemoteDatabase;

export type Transaction = <T>(work: (tx: Db) => Promise<T>) => Promise<T>;

type Values = Parameters<RemoteCallback>[1];
type Run = (text: string, values: Values, wantsRows: boolean) => Promise<unknown[]> | unknown[];

/**
 * Drizzle ties a prepared query to one Drizzle instance, and its own transactions make a new
 * instance each time. A lane is an instance that transactions borrow in turn, so that a query is
 * built once and not on every request.
 */
interface Lane {
  db: Db;
  run: Run;
}

export function drizzleOver(run: Run): Db {
  return drizzle(
    async (text, values, method) => ({ rows: await run(text, values, method === "all") }),
    {
      casing: "snake_case",
    },
  );
}

export function query(
  connection: Pick<Sql, "unsafe">,
  text: string,
  values: Values = [],
): Promise<unknown[]> {
  return connection.unsafe(text, values, { prepare: true }).values().execute();
}

function createLane(run: Run): Lane {
  const lane: Lane = { run, db: drizzleOver((...statement) => lane.run(...statement)) };
  return lane;
}

/**
 * In these transactions, a statement that gives no rows is sent in its turn but not waited for, so
 * a run of writes and the commit cost one round trip. If it fails, the whole transaction rejects.
 */
export function transactionsOn(client: Sql): Transaction {
  const idleLanes: Lane[] = [];

  return async (work) => {
    const connection = await client.reserve();
    const outcomes: Promise<unknown>[] = [];
    const firstFailure = async (): Promise<unknown> => (await Promise.all(outcomes)).find(Boolean);
    const run: Run = (text, values, wantsRows) => {
      const rows = query(connection, text, values);
      if (wantsRows) return rows;
      outcomes.push(
        rows.then(
          () => null,
          (error: unknown) => error,
        ),
      );
      return [];
    };
    const lane = Object.assign(idleLanes.pop() ?? createLane(run), { run });
    try {
      run("begin", [], false);
      const result = await work(lane.db);
      await query(connection, "commit");
      const failure = await firstFailure();
      if (failure) throw failure;
      // Work that failed may still have queries to send, so its lane is never lent again.
      idleLanes.push(lane);
      return result;
    } catch (error) {
      lane.run = () => Promise.reject(error);
      await query(connection, "rollback").catch(() => {});
      throw (await firstFailure()) ?? error;
    } finally {
      connection.release();
    }
  };
}
