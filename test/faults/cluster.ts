import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openDatabase } from "@windowsill/backend/db/database";
import { accountFor, startSession } from "@windowsill/backend/services/sessions";
import { expect, onTestFinished } from "vitest";
import { createDatabase, dropDatabase, urlOfDatabase } from "../../dev/server/database";
import { smtpUrl, startSmtpServer } from "../support/smtp";
import { startProcess } from "./serverProcess";
import { startWire } from "./wire";

// It is about noon in this zone, so no couple's day ends during a run.
const hoursWest = new Date().getUTCHours() - 12;
const timezone = `Etc/GMT${hoursWest < 0 ? "" : "+"}${hoursWest}`;

/**
 * Two production processes, started together on an empty database. A wire stalls whenever the test
 * is busy, so the database is reached through one only if it is to be cut.
 */
export async function startCluster({ cuttableDatabase = false } = {}) {
  const name = `windowsill_faults_${randomUUID().slice(0, 8)}`;
  await createDatabase(name);
  const url = new URL(urlOfDatabase(name));
  const { db, client: sql, closeDatabase } = openDatabase(url.href, 3);
  const folder = await mkdtemp(join(tmpdir(), "windowsill-faults-"));
  const smtp = await startSmtpServer();
  const wires = {
    database: await startWire({ host: url.hostname, port: Number(url.port || 5432) }),
    smtp: await startWire({ host: "127.0.0.1", port: smtp.port }),
  };
  onTestFinished(async () => {
    for (const wire of Object.values(wires)) wire.refuse();
    await Promise.all([smtp.stop(), closeDatabase(), rm(folder, { recursive: true })]);
    await dropDatabase(name);
  });

  if (cuttableDatabase) url.host = `127.0.0.1:${wires.database.port}`;
  const env = {
    PORT: "0",
    DATABASE_URL: url.href,
    MEDIA_DIR: join(folder, "media"),
    SMTP_URL: smtpUrl(wires.smtp.port),
    MAIL_FROM: "hello@windowsill.test",
  };
  const processes = await Promise.all([startProcess(env), startProcess(env)]);

  async function person() {
    const id = await accountFor(db, `${randomUUID()}@example.com`, new Date());
    return { id, ...(await startSession(db, id, new Date())) };
  }

  async function couple() {
    const [[one, other], ana, ben] = [processes, await person(), await person()];
    const { data } = await one.call(ana, "POST", "/couples", { displayName: "Ana", timezone });
    const arrival = { code: data.inviteCode, displayName: "Ben", timezone };
    expect((await other.call(ben, "POST", "/couples/join", arrival)).status).toBe(200);
    const { ritual } = (await one.call(ana, "GET", "/home")).data;
    const { prompts } = (await one.call(ana, "GET", `/rituals/${ritual.id}`)).data;
    const answer = {
      path: `/rituals/${ritual.id}/answers`,
      body: { values: prompts.map(() => "A") },
    };
    return { id: data.id, ana, ben, answer };
  }

  async function couples(count) {
    const made = [];
    while (made.length < count) {
      const length = Math.min(20, count - made.length);
      made.push(...(await Promise.all(Array.from({ length }, couple))));
    }
    return made;
  }

  return { processes, env, sql, wires, smtp, couples };
}
