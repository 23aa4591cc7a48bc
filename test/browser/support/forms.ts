import { press } from "./ritualSteps";

/** Fills in the open date sheet and saves it. */
export async function fillDate(page, title, day) {
  await page.getByLabel("Title").fill(title);
  await page.getByLabel("Date", { exact: true }).fill(day);
  await press({ page }, "Save");
}
