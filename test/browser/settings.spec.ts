import { imageForm } from "../support/pictures";
import { expect, test } from "./support/fixtures";
import { fillDate, press } from "./support/forms";

const settingsOf = async (person) => (await person.get("/me")).data;

test("a new name reaches the partner, and a new password signs in", async ({
  couple: { noor, sam },
}) => {
  const { page } = noor;
  await page.getByRole("tab", { name: "Settings" }).click();
  await press(page, "Display name");
  await page.getByLabel("Your name").fill("n".repeat(31));
  await press(page, "Save");
  await expect(page.getByRole("alert")).toHaveText("Your display name can be up to 30 characters.");
  await page.getByLabel("Your name").fill(" Noorie ");
  await press(page, "Save");
  await expect(sam.page.getByRole("heading", { level: 1 })).toContainText("Noorie");

  await press(page, "Set a password");
  await page.getByLabel("New password").fill("geraniums in june");
  await press(page, "Save");
  await expect(page.getByText("Your password is saved.")).toBeVisible();
  await press(page, "Sign out");
  await press(page, "Use a password");
  await page.getByLabel("Email").fill(noor.email);
  await page.getByLabel("Password", { exact: true }).fill("geraniums in june");
  await press(page, "Sign in");
  await expect(page.getByRole("heading", { level: 1 })).toContainText("Noorie");
});

test("a muted topic stays quiet while the others arrive", async ({ server, openPhone }) => {
  const { noor, sam } = await server.pair();
  const { page } = await openPhone({ person: noor, path: "/settings" });
  const registered = page.waitForResponse(/push-token$/);
  await press(page, "Allow notifications");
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
  const { page, loseServer } = await openPhone({ person: noor, path: "/settings" });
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
  await press(page, "Remind me at");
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
  const { page } = await openPhone({ person: noor, path: "/settings" });
  await press(page, "Our day starts at");
  await page.getByRole("radio", { name: "Sam’s midnight Los Angeles · 8:00 am for you" }).click();
  await press(page, "Save");
  await expect(page.getByRole("button", { name: "Our day starts at Sam’s" })).toBeVisible();
  expect((await sam.home()).timezone).toBe("America/Los_Angeles");
});

test("restoring purchases finds none", async ({ server, openPhone }) => {
  const { page } = await openPhone({ person: await server.person() });
  await press(page, "Settings");
  await press(page, "Restore purchases");
  await expect(page.getByText("There are no purchases to restore.")).toBeVisible();
});

test("signs out elsewhere, and here after a warning of what is unsent", async ({
  server,
  openPhone,
}) => {
  const { noor } = await server.pair();
  const tablet = await server.person(noor.email);
  const { page, loseServer } = await openPhone({ person: noor, path: "/settings" });
  await press(page, "Devices");
  await press(page, "Sign out on other devices");
  await expect(page.getByText("You’re signed in only here.")).toBeVisible();
  await expect(tablet.get("/me")).rejects.toThrow("401");
  await press(page, "Close");

  loseServer();
  await page.getByRole("tab", { name: "Dates" }).click();
  await press(page, "Add a date");
  await fillDate(page, "Lisbon", "2027-05-02");
  await page.getByRole("tab", { name: "Settings" }).click();
  await press(page, "Sign out");
  await expect(page.getByRole("dialog")).toContainText("still holds 1 thing");
  await press(page, "Sign out anyway");
  await expect(page.getByRole("button", { name: "Email me a code" })).toBeVisible();
});
