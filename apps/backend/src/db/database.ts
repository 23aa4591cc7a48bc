import type { Socket } from "node:net";
import { drizzle, type PgRemoteDatabase } from "drizzle-orm/pg-proxy";
import postgres from "postgres";

/** Drizzle, on the pool or inside one transaction. */
export type Db = PgRemoteDatabase;

export interface Database {
  db: Db;
  transaction<T>(work: (tx: Db) => Promise<T>): Promise<T>;
  /** The driver itself, for LISTEN and NOTIFY. */
  client: postgres.Sql;
}

/**
 * Drizzle ties a prepared query to one Drizzle instance, and its own transactions make a new
 * instance each time. A lane is an instance that transactions borrow in turn, so that a query is
 * built once and not on every request.
 */
interface Lane {
  db: Db;
  connection: Pick<postgres.Sql, "unsafe">;
}

function createLane(connection: Lane["connection"]): Lane {
  const lane: Lane = {
    connection,
    db: drizzle(
      async (text, values, method) => {
        const query = lane.connection.unsafe(text, values, { prepare: true });
        return { rows: await (method === "all" ? query.values() : query) };
      },
      { casing: "snake_case" },
    ),
  };
  return lane;
}

// Drizzle turns JSON into text itself, except where the value fills a prepared query's slot.
function toJson(value: unknown): string {
  return typeof value === "string" ? value : JSON.stringify(value);
}

/** How a pool's connections are made, and what PostgreSQL lists them as. */
export interface Connector {
  name: string;
  newSocket(): Socket;
}

/** The driver's `socket` option, for sockets that are made elsewhere. */
export function connectingWith(newSocket: () => Socket): postgres.Options<never>["socket"] {
  return ({ path }, host, port) => newSocket().connect(path ? { path } : { host, port });
}

export function openDatabase(url: string, poolSize = 10, connector?: Connector): Database {
  const client = postgres(url, {
    max: poolSize,
    // While the database is away, requests fail within seconds and the pool keeps knocking.
    connect_timeout: 2,
    backoff: () => 0.1,
    socket: connector && connectingWith(connector.newSocket),
    connection: {
      application_name: connector?.name ?? "windowsill",
      // A machine that vanishes mid-transaction must not keep a couple locked.
      tcp_keepalives_idle: 10,
      tcp_keepalives_interval: 2,
      tcp_user_timeout: 20_000,
    },
    onnotice: () => {},
    types: {
      day: { to: 1082, from: [1082], serialize: String, parse: String },
      json: { to: 114, from: [114, 3802], serialize: toJson, parse: JSON.parse },
    },
  });
  const idleLanes: Lane[] = [];

  async function transaction<T>(work: (tx: Db) => Promise<T>): Promise<T> {
    const { result } = await client.begin(async (connection) => {
      const lane = idleLanes.pop() ?? createLane(connection);
      lane.connection = connection;
      const result = await work(lane.db);
      // Work that failed may still have queries to send, so its lane is never lent again.
      idleLanes.push(lane);
      return { result };
    });
    return result;
  }

  return { db: createLane(client).db, transaction, client };
}
