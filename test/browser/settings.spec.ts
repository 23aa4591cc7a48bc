import { imageForm } from "../support/pictures";
import { expect, test } from "./support/fixtures";
import { fillDate } from "./support/forms";
import { press } from "./support/ritualSteps";

const settingsOf = async (person) => (await person.get("/me")).data;

test("a new name reaches the partner, and a new password signs in", async ({
  couple: { noor, sam },
}) => {
  const { page } = noor;
  await page.getByRole("tab", { name: "Settings" }).click();
  await press(noor, /Display name/);
  await page.getByLabel("Your name").fill("n".repeat(31));
  await press(noor, "Save");
  await expect(page.getByRole("alert")).toHaveText("Your display name can be up to 30 characters.");
  await page.getByLabel("Your name").fill(" Noorie ");
  await press(noor, "Save");
  await expect(sam.page.getByRole("heading", { level: 1 })).toContainText("Noorie");

  await press(noor, "Set a password");
  await page.getByLabel("New password").fill("geraniums in june");
  await press(noor, "Save");
  await expect(page.getByText("Your password is saved.")).toBeVisible();
  await press(noor, "Sign out");
  await press(noor, "Use a password");
  await page.getByLabel("Email").fill(noor.email);
  await page.getByLabel("Password", { exact: true }).fill("geraniums in june");
  await press(noor, "Sign in");
  await expect(page.getByRole("heading", { level: 1 })).toContainText("Noorie");
});

test("a muted topic stays quiet while the others arrive", async ({ server, openPhone }) => {
  const { noor, sam } = await server.pair();
  const phone = await openPhone({ person: noor, path: "/settings" });
  const { page } = phone;
  const registered = page.waitForResponse(/push-token$/);
  await press(phone, "Allow notifications");
  await registered;
  await page.getByRole("switch", { name: "Doodles" }).click();
  await expect.poll(() => settingsOf(noor)).toMatchObject({ mutedTopics: ["doodles"] });

  const firstPush = page.waitForResponse(
    async (reply) => reply.url().includes("/dev/push") && (await reply.json()).alerts.length > 0,
  );
  await sam.post("/doodles", await imageForm());
  await sam.post("/moments", { prompt: "Your view" });
  expect((await (await firstPush).json()).alerts).toMatchObject([{ kind: "moment" }]);
  await expect(page.getByRole("status", { name: "Notification" })).toContainText("photo moment");
});

test("toggles answer at once, survive quick taps and show a failed save", async ({
  server,
  openPhone,
}) => {
  const { noor } = await server.pair();
  const phone = await openPhone({ person: noor, path: "/settings" });
  const { page, loseServer } = phone;
  const toggle = (name) => page.getByRole("switch", { name });
  await expect(toggle("Notes")).toBeChecked();
  let release = () => {};
  const held = new Promise((resolve) => {
    release = resolve;
  });
  await page.route(/\/me$/, (route) => held.then(() => route.continue()));

  for (const name of ["Nudges", "Notes", "Rituals", "Nudges", "Daily reminder"]) {
    await toggle(name).click();
  }
  await press(phone, /Remind me at/);
  await page.getByRole("radio", { name: "7 am" }).click();
  await expect(toggle("Notes")).not.toBeChecked();
  release();
  await expect
    .poll(() => settingsOf(noor))
    .toMatchObject({ mutedTopics: ["notes", "rituals"], reminderHour: 7 });

  loseServer();
  await toggle("Doodles").click();
  await expect(page.getByRole("alert")).toContainText("Not saved.");
  await expect(toggle("Doodles")).toBeChecked();
  await expect(toggle("Notes")).not.toBeChecked();
});

test("either partner’s midnight can start the day", async ({ server, openPhone }) => {
  const { noor, sam } = await server.pair();
  await sam.patch("/me", { timezone: "America/Los_Angeles" });
  const phone = await openPhone({ person: noor, path: "/settings" });
  const { page } = phone;
  await press(phone, /Our day starts at/);
  await page.getByRole("radio", { name: "Sam’s midnight Los Angeles · 8:00 am for you" }).click();
  await press(phone, "Save");
  await expect(page.getByRole("button", { name: "Our day starts at Sam’s" })).toBeVisible();
  expect((await sam.home()).timezone).toBe("America/Los_Angeles");
});

test("restoring purchases finds none", async ({ server, openPhone }) => {
  const phone = await openPhone({ person: await server.person() });
  const { page } = phone;
  await press(phone, "Settings");
  await press(phone, "Restore purchases");
  await expect(page.getByText("There are no purchases to restore.")).toBeVisible();
});

test("signs out elsewhere, and here after a warning of what is unsent", async ({
  server,
  openPhone,
}) => {
  const { noor } = await server.pair();
  const tablet = await server.person(noor.email);
  const phone = await openPhone({ person: noor, path: "/settings" });
  const { page, loseServer } = phone;
  await press(phone, "Devices");
  await press(phone, "Sign out on other devices");
  await expect(page.getByText("You’re signed in only here.")).toBeVisible();
  await expect(tablet.get("/me")).rejects.toThrow("401");
  await press(phone, "Close");

  loseServer();
  await page.getByRole("tab", { name: "Dates" }).click();
  await press(phone, "Add a date");
  await fillDate(page, "Lisbon", "2027-05-02");
  await page.getByRole("tab", { name: "Settings" }).click();
  await press(phone, "Sign out");
  await expect(page.getByRole("dialog")).toContainText("still holds 1 thing");
  await press(phone, "Sign out anyway");
  await expect(page.getByRole("button", { name: "Email me a code" })).toBeVisible();
});
