import { expect, test } from "./support/fixtures";
import { fillDate } from "./support/forms";
import { press } from "./support/ritualSteps";

test("a date is added, edited and deleted for both", async ({ couple: { noor, sam } }) => {
  for (const { page } of [noor, sam]) await page.getByRole("tab", { name: "Dates" }).click();
  await press(noor, "Add a date");
  await fillDate(noor.page, "First kiss", "2021-03-13");
  const kiss = sam.page.getByRole("button", { name: "First kiss" });
  await expect(kiss).toContainText("12 days to go");
  await expect(kiss).toContainText("Every year since 2021");

  await kiss.click();
  await sam.page.getByRole("switch", { name: "Repeats every year" }).click();
  await fillDate(sam.page, "Lisbon", "2027-03-02");
  const lisbon = noor.page.getByRole("button", { name: "Lisbon" });
  await expect(lisbon).toContainText("Tuesday 2 March 2027Tomorrow");

  await lisbon.click();
  await press(noor, "Delete this date");
  await expect(noor.page.getByText("“Lisbon” will be removed for both of you.")).toBeVisible();
  await noor.page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(sam.page.getByText("Days worth keeping")).toBeVisible();
});

test("a date outlasts a slip, a stray close and a lost connection", async ({
  server,
  openPhone,
}) => {
  const { noor } = await server.pair();
  await server.advance({ days: 8 });
  const phone = await openPhone({ person: noor, path: "/dates" });
  const { page, goOffline, goOnline } = phone;
  await expect(page.getByText("7 days on the sill")).toBeVisible();
  await goOffline();

  await press(phone, "Add a date");
  await fillDate(page, "Lisbon", "");
  await expect(page.getByRole("alert")).toHaveText("Choose a day, month and year.");
  await press(phone, "Close");
  await press(phone, "Keep editing");
  await expect(page.getByLabel("Title")).toHaveValue("Lisbon");
  await fillDate(page, "Lisbon", "2027-03-19");
  const lisbon = page.getByRole("button", { name: "Lisbon" });
  await expect(lisbon).toContainText("Waiting to send");

  await page.reload();
  await goOnline();
  await expect(lisbon).toHaveText([/10 days to go/]);
});
