import { randomBytes, randomUUID } from "node:crypto";
import { createPostgresEvents } from "@windowsill/backend/adapters/postgresEvents";
import { createApp } from "@windowsill/backend/app";
import { openDatabase } from "@windowsill/backend/db/database";
import { createSendLimit } from "@windowsill/backend/lib/sendLimit";
import { accountFor, startSession } from "@windowsill/backend/services/sessions";
import axios from "axios";
import { pino } from "pino";
import { afterAll, beforeEach, inject } from "vitest";
import { createDatabase, dropDatabase, urlOfDatabase } from "../../dev/server/database";
import { createMailbox } from "../../dev/server/mailbox";
import { createSettableClock } from "../../dev/server/settableClock";
import { createMemoryMedia } from "./memoryMedia";

/** Every test starts at this instant, on a day of picks. */
const MONDAY_NOON = "2027-03-01T12:00:00Z";

/**
 * The real app, called in-process on a database of this test file's own, with media, mail and push
 * in memory. Await it once, at the top of the file. `overrides` replace its dependencies.
 */
export async function startTestServer(overrides = {}) {
  const name = `windowsill_test_${randomUUID().slice(0, 8)}`;
  await createDatabase(name, inject("templateDatabase"));
  const databaseUrl = urlOfDatabase(name);
  const database = openDatabase(databaseUrl);
  const clock = createSettableClock();
  const [logs, pushes, signals] = [[], [], []];
  const log = pino({}, { write: (line) => logs.push(line) });
  const bus = createPostgresEvents(database.client, log);
  const deps = {
    ...database,
    clock,
    log,
    events: {
      ...bus,
      publish(signal) {
        signals.push(signal);
        bus.publish(signal);
      },
    },
    mail: createMailbox(),
    media: createMemoryMedia(clock),
    push: { send: async (pushToken, alert) => void pushes.push({ pushToken, alert }) },
    sendLimit: createSendLimit(),
    trustedProxies: [],
    allowedOrigins: [],
    ...overrides,
  };
  const app = createApp(deps);
  const fetchFrom = (remoteAddress) => async (input, init) => {
    const request = new Request(input, init);
    const incoming = { socket: { remoteAddress }, headers: Object.fromEntries(request.headers) };
    return app.fetch(request, { incoming });
  };
  const fetch = fetchFrom("127.0.0.1");

  clock.set(MONDAY_NOON);
  beforeEach(() => clock.set(MONDAY_NOON));
  afterAll(async () => {
    await database.closeDatabase();
    await dropDatabase(name);
  });

  /** An axios client that resolves whatever the status. Each seems to have an address of its own. */
  function client(token, address = `10.${randomBytes(3).join(".")}`) {
    return axios.create({
      baseURL: "http://windowsill.test",
      adapter: "fetch",
      env: { fetch: fetchFrom(address) },
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      validateStatus: null,
    });
  }

  /** A signed-in person: `get`, `post` and so on, with their `id`, `email` and `token`. */
  async function person(email = `${randomUUID()}@example.com`) {
    const id = await accountFor(deps.db, email, clock.now());
    const { token } = await startSession(deps.db, id, clock.now());
    const { get, post, put, patch, delete: remove, request } = client(token);
    const home = async () => (await get("/home")).data;
    return { id, email, token, get, post, put, patch, delete: remove, request, home };
  }

  /** Two paired people. Either can be handed in. */
  async function couple({ timezone = "UTC", startDate, ...given } = {}) {
    const ana = given.ana ?? (await person());
    const ben = given.ben ?? (await person());
    const { data } = await ana.post("/couples", { displayName: "Ana", timezone, startDate });
    await ben.post("/couples/join", { code: data.inviteCode, displayName: "Ben", timezone });
    return { ana, ben, id: data.id, code: data.inviteCode };
  }

  function advance({ days = 0, hours = 0, minutes = 0 }) {
    clock.set(new Date(+clock.now() + ((days * 24 + hours) * 60 + minutes) * 60_000));
  }

  const eventsFor = ({ id }) =>
    signals.filter(({ to, event }) => event && to.includes(id)).map(({ event }) => event);

  const sql = database.client;
  return {
    app,
    deps,
    sql,
    databaseUrl,
    fetch,
    clock,
    logs,
    pushes,
    client,
    person,
    couple,
    advance,
    eventsFor,
  };
}
