import { mountRoutes } from "@windowsill/backend/app";
import { entryKinds } from "@windowsill/shared/keepsake";
import { expect, test } from "vitest";
import { startTestServer } from "../../../test/support/server";
import { sampleRoute } from "./route";

const server = await startTestServer();
mountRoutes(server.app, server.deps, [sampleRoute]);

async function firstOf(story) {
  const { status, data } = await server.client().post("/dev/sample", story);
  expect(status).toBe(201);
  return server.client(data.people[0].token);
}

test("seven weeks of history hold every kind of keepsake entry, and disturb nobody", async () => {
  const { ana } = await server.couple();
  const before = server.eventsFor(ana);

  const noor = await firstOf({ days: 49 });

  const { months } = (await noor.get("/keepsake/year")).data;
  const kinds = entryKinds.filter((kind) => months.some(({ counts }) => counts[kind] > 0));
  expect(kinds).toEqual(entryKinds);
  expect(server.eventsFor(ana)).toEqual(before);
  expect((await ana.home()).ritual.day).toBe("2027-03-01");
});

test.each([
  ["Pacific/Auckland", "2027-03-02"],
  ["America/Los_Angeles", "2027-03-01"],
])("in %s the history ends on %s, one answer from a reveal", async (timezone, day) => {
  const first = await firstOf({ days: 3, names: ["Inés", "Kai"], timezone });

  expect((await first.get("/home")).data).toMatchObject({
    myName: "Inés",
    partner: { name: "Kai" },
    streak: { current: 4 },
    ritual: { day, status: "partner_played" },
  });
});
