import { playToday } from "../support/play";
import { expect, test } from "./support/fixtures";
import { fillDate } from "./support/forms";
import { press } from "./support/ritualSteps";

/** A couple whose keepsake holds one weekly question, which both have seen. */
async function pairWithMemory(server) {
  await server.setClock("2027-03-07T12:00:00Z");
  const pair = await server.pair({ startDate: "2024-06-01" });
  const { data } = await playToday(pair.noor, ["The late train"]);
  await playToday(pair.sam, ["The long call"]);
  for (const person of [pair.noor, pair.sam]) await person.post(`/rituals/${data.id}/seen`);
  return pair;
}

test("after leaving, both keep the keepsake and nothing crosses to a new world", async ({
  server,
  openPhone,
}) => {
  const pair = await pairWithMemory(server);
  const sam = await openPhone({ person: pair.sam, path: "/settings" });
  const noor = await openPhone({ person: pair.noor, path: "/dates" });
  await press(noor, "Add a date");
  await noor.goOffline();
  await fillDate(noor.page, "Meant for Sam", "2027-05-02");

  await press(sam, "Leave the couple");
  await expect(sam.page.getByRole("dialog")).toContainText("You both keep the keepsake, read-only");
  await press(sam, "Leave and close our world");
  await press(sam, /With Noor/);
  await expect(sam.page.getByText("The late train")).toBeVisible();
  await press(sam, "Dates");
  await expect(sam.page.getByRole("dialog")).toContainText("1 June 2024");
  await expect(sam.page.getByRole("dialog").getByRole("button")).toHaveAccessibleName("Close");

  await noor.goOnline();
  await expect(noor.page.getByRole("heading", { name: "Your world has closed" })).toBeVisible();
  await expect(noor.page.getByText(/couldn’t be sent/)).toBeVisible();
  const kit = await server.person();
  const invite = await kit.post("/couples", { displayName: "Kit", timezone: "Europe/London" });
  await press(noor, "Join with code");
  await noor.page.getByLabel("Invite code").fill(invite.data.inviteCode);
  await noor.page.getByLabel("Your name").fill("Nova");
  await press(noor, "Join our world");

  await noor.page.getByRole("tab", { name: "Keepsake" }).click();
  await expect(noor.page.getByText("Your keepsake starts here")).toBeVisible();
  await noor.page.getByRole("tab", { name: "Dates" }).click();
  await expect(noor.page.getByText("Days worth keeping")).toBeVisible();
  expect((await kit.get("/dates")).data.dates).toEqual([]);
  await expect(kit.get(`/keepsake?coupleId=${pair.id}`)).rejects.toThrow("404");
  await noor.page.getByRole("tab", { name: "Settings" }).click();
  await press(noor, /With Sam/);
  await expect(noor.page.getByRole("button", { name: "Sam The long call" })).toBeVisible();
  await press(noor, "Rituals");
  await expect(noor.page).toHaveURL(`/rituals?coupleId=${pair.id}`);

  await sam.page.reload();
  await expect(sam.page.getByRole("heading", { name: "With Noor" })).toBeVisible();
});

test("a deleted account leaves the partner their own half", async ({ server, openPhone }) => {
  const pair = await pairWithMemory(server);
  const noor = await openPhone({ person: pair.noor, path: "/keepsake" });
  const sam = await openPhone({ person: pair.sam, path: "/settings" });
  await expect(noor.page.getByText("The long call")).toBeVisible();

  await press(sam, "Delete account");
  await expect(sam.page.getByRole("dialog")).toContainText("Noor keeps their own half");
  await press(sam, "Delete my account");
  await expect(sam.page.getByRole("button", { name: "Email me a code" })).toBeVisible();

  await press(noor, /An earlier world/);
  await expect(noor.page.getByText("The late train")).toBeVisible();
  await expect(noor.page.locator("body")).not.toContainText(/The long call|Sam/);
});
