import { expect, test } from "./support/fixtures";
import { press } from "./support/ritualSteps";

const WORDS = "Look under the blue mug.";
const AT_ONE = { body: WORDS, openAt: "2027-03-01T13:00:00Z" };

const noticesOf = async (person) => (await person.home()).notices.map(({ kind }) => kind);

test("acceptance 8: sealed note", async ({ couple: { noor, sam }, server }) => {
  await press(noor, /^Note/);
  await press(noor, "Write a note");
  await noor.page.getByLabel("Your note").fill(WORDS);
  await noor.page.getByRole("radio", { name: "In an hour" }).click();
  await press(noor, "Seal it");
  await expect(noor.page.getByText("Sealed for Sam")).toBeVisible();

  await press(sam, /^Note/);
  await expect(sam.page.getByText(/Opens in \d+\smin/)).toBeVisible();
  await expect(sam.page.getByText(/Locked until today at 1:\d\d pm/)).toBeVisible();
  expect(await sam.page.content()).not.toContain(WORDS);

  await server.advance({ minutes: 61 });
  await expect(sam.page.getByText("Ready to open")).toBeVisible();
  await expect.poll(() => noticesOf(sam)).toEqual(["note_due"]);
  await press(sam, /Ready to open/);
  await expect(sam.page.getByRole("main").getByText(WORDS)).toBeVisible();
  expect(await noticesOf(sam)).toEqual([]);
});

test("a note is checked before it is sealed, and neither its draft nor its send is lost", async ({
  server,
  openPhone,
}) => {
  const noor = await openPhone({ person: (await server.pair()).noor, path: "/notes/new" });
  const { page } = noor;
  await page.getByLabel("Your note").fill("x".repeat(1001));
  await page.getByLabel("Open date and time").fill("2027-03-01T11:00");
  await press(noor, "Seal it");
  await expect(page.getByText("can be up to 1000 characters")).toBeVisible();
  await expect(page.getByText("The open time must be in the future.")).toBeVisible();

  await page.getByLabel("Your note").fill(WORDS);
  await page.getByLabel("Open date and time").fill("2027-06-21T07:30");
  await page.reload();
  await expect(page.getByLabel("Your note")).toHaveValue(WORDS);
  await noor.goOffline();
  await press(noor, "Seal it");
  await expect(page.getByText("Waiting to send")).toBeVisible();
  await page.goto("/notes");
  await expect(page.getByRole("group", { name: "A sealed note" })).toContainText("Waiting to send");
  await noor.goOnline();
  await expect(page.getByText("Locked until 21 June at 7:30 am")).toBeVisible();
});

test("in a closed world a due note opens, and an author can still delete", async ({
  server,
  openPhone,
}) => {
  const { noor, sam, id } = await server.pair();
  await sam.post("/notes", AT_ONE);
  await noor.post("/notes", { body: "Never sent", openAt: "2027-03-02T08:00:00Z" });
  await server.advance({ hours: 2 });
  await sam.post("/couples/leave");
  await server.advance({ days: 2 });

  const phone = await openPhone({ person: noor, path: `/notes?coupleId=${id}` });
  const { page } = phone;
  await press(phone, /From Sam Ready to open/);
  await expect(page.getByRole("main").getByText(WORDS)).toBeVisible();
  await press(phone, "Back");
  await expect(page.getByRole("button", { name: "Write a note" })).toBeHidden();

  await press(phone, /To Sam Only you/);
  await press(phone, "Delete this note");
  await press(phone, "Delete it");
  await expect(page.getByRole("heading", { name: "Notes" })).toBeVisible();
  await expect(page.getByText("Only you")).toBeHidden();
  expect((await noor.get("/notes", { params: { coupleId: id } })).data.notes).toHaveLength(1);
});
