import postgres from "postgres";

const LOCAL_DEFAULT = "postgres://postgres:postgres@127.0.0.1:5432/windowsill";
const NO_SUCH_DATABASE = "3D000";

export const databaseUrl = process.env.DATABASE_URL || LOCAL_DEFAULT;

/** The address of another database on the same PostgreSQL server. */
export function urlOfDatabase(name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** A problem with the local set-up, told in two lines: what is wrong, and the fix. */
export class SetupProblem extends Error {
  override stack = this.message;
}

export function exitOnSetupProblem(error: unknown): never {
  if (!(error instanceof SetupProblem)) throw error;
  console.error(error.message);
  process.exit(1);
}

function explain(error: NodeJS.ErrnoException): never {
  const { host, username } = new URL(databaseUrl);
  const example = "DATABASE_URL=postgres://user:password@host:5432/windowsill";
  throw new SetupProblem(
    error instanceof postgres.PostgresError
      ? `PostgreSQL at ${host} refused "${username}": ${error.message}.\nSet ${example} to a login that may create databases.`
      : `PostgreSQL can't be reached at ${host} (${error.code}).\nStart it, or set ${example} to a server that is running.`,
  );
}

async function run(url: string, statement: (sql: postgres.Sql) => Promise<unknown>): Promise<void> {
  const sql = postgres(url, { max: 1, connect_timeout: 5, onnotice: () => {} });
  await statement(sql).finally(() => sql.end());
}

export function createDatabase(name: string, template = "template0"): Promise<void> {
  return run(
    urlOfDatabase("postgres"),
    (sql) => sql`create database ${sql(name)} template ${sql(template)} encoding 'UTF8'`,
  ).catch(explain);
}

export function dropDatabase(name: string): Promise<void> {
  return run(urlOfDatabase("postgres"), (sql) => sql`drop database if exists ${sql(name)} (force)`);
}

export function createDatabaseIfMissing(): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return run(databaseUrl, (sql) => sql`select 1`).catch((error: NodeJS.ErrnoException) =>
    error.code === NO_SUCH_DATABASE ? createDatabase(name) : explain(error),
  );
}
