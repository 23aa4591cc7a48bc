import { expect, test } from "vitest";
import { startTestServer } from "../support/server";

const server = await startTestServer();

const datesOf = async (person) => (await person.get("/dates")).data.dates;

test("the start date seeds an anniversary, and 29 February falls on the 28th in other years", async () => {
  server.clock.set("2027-01-07T12:00:00Z");
  const { ben } = await server.couple({ startDate: "2024-02-29", timezone: "America/Los_Angeles" });
  expect(await datesOf(ben)).toMatchObject([
    { date: "2024-02-29", yearly: true, nextOn: "2027-02-28" },
  ]);
  server.clock.set("2027-03-01T12:00:00Z");
  expect((await datesOf(ben))[0].nextOn).toBe("2028-02-29");
});

test("either partner can add, edit and delete a date; the soonest comes first", async () => {
  const { ana, ben } = await server.couple();
  const add = async (title, date) =>
    (await ana.post("/dates", { title, date, yearly: false })).data;
  const [ferry, trip] = [await add("The ferry", "2025-04-01"), await add("Lisbon", "2027-09-01")];
  expect(await datesOf(ben)).toEqual([trip, { ...ferry, nextOn: null }]);

  await ben.patch(`/dates/${ferry.id}`, { yearly: true });
  expect(await datesOf(ana)).toEqual([{ ...ferry, yearly: true, nextOn: "2027-04-01" }, trip]);
  await ben.delete(`/dates/${ferry.id}`);
  expect(await datesOf(ana)).toEqual([trip]);
});

test("a milestone can be neither edited nor deleted", async () => {
  const { ana } = await server.couple();
  server.advance({ days: 7 });
  const [{ id, kind }] = await datesOf(ana);
  expect(kind).toBe("milestone");
  expect((await ana.patch(`/dates/${id}`, { title: "Mine" })).status).toBe(403);
  expect((await ana.delete(`/dates/${id}`)).status).toBe(403);
});
