import { randomUUID } from "node:crypto";
import { mkdtemp, readdir, rm, utimes } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createMediaFolder } from "@windowsill/backend/adapters/mediaFolder";
import { startJobs } from "@windowsill/backend/jobs/runner";
import { timetable } from "@windowsill/backend/jobs/timetable";
import { expect, onTestFinished, test, vi } from "vitest";
import { imageForm } from "../support/pictures";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const { sql, deps } = server;
const sweep = (job, stopping = new AbortController().signal) => timetable[job].run(deps, stopping);
const column = async (query) => (await query.values()).flat();
const ritualDays = ({ id }) =>
  column(sql`select day from rituals where couple_id = ${id} order by day`);
const eventsOfType = (person, type) =>
  server.eventsFor(person).filter((event) => event.type === type);

test("a couple gets its ritual at its own midnight, with nobody reading", async () => {
  const kolkata = await server.couple({ timezone: "Asia/Kolkata" });
  const lisbon = await server.couple({ timezone: "Europe/Lisbon" });
  const parted = await server.couple({ timezone: "Asia/Kolkata" });
  await parted.ana.post("/couples/leave");

  server.clock.set("2027-03-01T18:30:00Z");
  await sweep("begin_new_days", AbortSignal.abort());
  expect(await ritualDays(kolkata)).toEqual(["2027-03-01"]);
  await sweep("begin_new_days");
  expect(await ritualDays(kolkata)).toEqual(["2027-03-01", "2027-03-02"]);
  expect(await ritualDays(lisbon)).toEqual(["2027-03-01"]);
  expect(await ritualDays(parted)).toEqual(["2027-03-01"]);
});

test("late sweeps that overlap give each day one ritual, and a milestone its own day", async () => {
  const couple = await server.couple();
  server.advance({ days: 9 });
  await Promise.all([sweep("begin_new_days"), sweep("begin_new_days"), couple.ana.home()]);
  expect(await ritualDays(couple)).toHaveLength(10);
  expect(await column(sql`select date from dates where couple_id = ${couple.id}`)).toEqual([
    "2027-03-08",
  ]);
});

test("codes go once expired, throttles after a day and receipts after 90", async () => {
  const ana = await server.person();
  await sql`truncate throttles`;
  await server.client().post("/auth/code", { email: ana.email });
  await sql`insert into receipts (user_id, key, created_at)
    select ${ana.id}, n, ${server.clock.now()} from generate_series(1, 5001) n`;

  async function rowsAfter(wait) {
    server.advance(wait);
    await sweep("clear_stale_rows");
    return column(sql`select (select count(*)::int from one_time_secrets),
      (select count(*)::int from throttles), (select count(*)::int from receipts)`);
  }
  expect(await rowsAfter({ minutes: 8 })).toEqual([1, 3, 5001]);
  expect(await rowsAfter({ hours: 23 })).toEqual([0, 3, 5001]);
  expect(await rowsAfter({ days: 89 })).toEqual([0, 0, 5001]);
  expect(await rowsAfter({ hours: 1 })).toEqual([0, 0, 0]);
});

test("a file is removed only if no row names it and it is over an hour old", async () => {
  const folder = await mkdtemp(join(tmpdir(), "windowsill-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  deps.media = createMediaFolder(folder);
  const { ana } = await server.couple();
  const moment = (await ana.post("/moments", { prompt: "Your view" })).data;
  const paths = ["/doodles", `/moments/${moment.id}/photos`];
  const upload = await imageForm();
  const sent = await Promise.all(paths.map((path) => ana.post(path, upload)));
  const [orphan, recent, foreign] = [randomUUID(), randomUUID(), "ab-readme"];
  const bytes = Buffer.from("bytes");
  for (const name of [orphan, foreign]) await deps.media.write(name, bytes);
  const earlier = new Date(Date.now() - 61 * 60_000);
  for (const path of await readdir(folder, { recursive: true })) {
    await utimes(join(folder, path), earlier, earlier);
  }
  await deps.media.write(recent, bytes);

  await sweep("remove_orphaned_files");
  expect(await deps.media.read(orphan), "a file from before the database was made").toEqual(bytes);

  await sql`update installation set created_at = now() - interval '2 hours'`;
  await sweep("remove_orphaned_files");
  expect(await Promise.all([orphan, recent, foreign].map(deps.media.read))).toEqual([
    null,
    bytes,
    bytes,
  ]);
  for (const { data } of sent) expect((await ana.get(data.imageUrl)).status).toBe(200);
});

/** Takes two job runners across the start of a minute, and gives what each job logged. */
async function runMinute(minute, now) {
  const jobDeps = { ...deps, clock: { now } };
  const earlier = server.logs.length;
  const outcomes = () =>
    server.logs
      .slice(earlier)
      .map((line) => JSON.parse(line))
      .filter(({ job }) => job in timetable);
  vi.setSystemTime(Date.parse(minute) - 20);
  onTestFinished(() => vi.useRealTimers());
  const stops = await Promise.all([1, 2].map(() => startJobs(jobDeps, server.databaseUrl)));
  vi.setSystemTime(minute);
  await vi.waitUntil(() => outcomes().length >= 2, 60_000);
  await Promise.all(stops.map((stop) => stop()));
  expect(await sql`table graphile_worker.jobs`).toHaveLength(0);
  return outcomes();
}

test("each minute, one of two runners announces due notes and expires moments", async () => {
  const { ana, ben } = await server.couple();
  await ana.post("/notes", { body: "Good morning", openAt: "2027-03-02T08:00:00Z" });
  await ana.post("/moments", { prompt: "Your view" });

  const outcomes = await runMinute("2020-01-01T10:01:00Z", () => new Date("2027-03-02T13:00:00Z"));
  expect(outcomes.map(({ job }) => job).sort()).toEqual(["announce_due_notes", "expire_moments"]);
  expect(eventsOfType(ben, "note_due")).toHaveLength(1);
  expect(eventsOfType(ben, "moment_changed")).toHaveLength(1);
});

test("a job that fails is logged without its error's words", async () => {
  const now = () => {
    throw new Error("params: a sealed answer");
  };
  const outcomes = await runMinute("2020-01-01T10:02:00Z", now);
  expect(outcomes).toMatchObject([{ msg: "job failed" }, { msg: "job failed" }]);
  expect(server.logs.join()).not.toContain("a sealed answer");
});
