import { download, imageForm } from "../support/pictures";
import { expect, test } from "./support/fixtures";
import { drawStroke, inspect } from "./support/pictures";
import { press } from "./support/ritualSteps";

const ACROSS = [
  [0.2, 0.3],
  [0.8, 0.3],
];
const RED = [0xd2, 0x4b, 0x3b, 255];
const BLUE = [0x5f, 0x6f, 0xd0, 255];
const NO_INK = [0, 0, 0, 0];

test("acceptance 4: growth", async ({ server, openPhone }) => {
  const pair = await server.pair();
  for (let sent = 0; sent < 4; sent++) await pair.sam.post("/doodles", await imageForm());
  const phone = await openPhone({ person: pair.noor });
  const { page } = phone;
  await expect(page.getByText("4 of 100")).toBeVisible();
  await expect(page.getByText("A seed", { exact: true })).toBeVisible();

  await press(phone, "Draw");
  await drawStroke(page, ACROSS);
  await press(phone, "Send");
  await press(phone, "Done");

  await expect(page.getByText("5 of 100")).toBeVisible();
  await expect(page.getByText("A sprout", { exact: true })).toBeVisible();
});

test("acceptance 6: doodle confirmation", async ({ couple: { noor, sam } }) => {
  await press(sam, "Draw");
  await press(sam, "Widget setup");
  await expect(sam.page.getByRole("img", { name: "Widget preview: a heart" })).toBeVisible();

  const { page } = noor;
  await press(noor, "Draw");
  await expect(page.getByRole("button", { name: "Send" })).toBeDisabled();
  await drawStroke(page, ACROSS);
  await page.getByRole("radio", { name: "Blue" }).click();
  await page.getByRole("radio", { name: "Bold brush" }).click();
  await drawStroke(page, [[0.25, 0.75]]);
  await drawStroke(page, [
    [0.75, 0.6],
    [0.75, 0.9],
  ]);
  await press(noor, "Undo");
  await press(noor, "Clear");
  await page.reload();
  await press(noor, "Undo");
  await press(noor, "Send");
  await expect(page.getByText("Saved for Sam")).toBeVisible();

  await expect(
    sam.page.getByRole("img", { name: "Widget preview: Noor’s latest doodle" }),
  ).toBeVisible();
  const doodle = await inspect(await download(sam, (await sam.home()).doodle.imageUrl));
  expect(doodle).toMatchObject({ format: "png", width: 512, height: 512 });
  expect([0.2, 0.5, 0.8].map((across) => doodle.at(across, 0.3))).toEqual([RED, RED, RED]);
  expect(doodle.at(0.5, 0.32), "beside the fine line").toEqual(NO_INK);
  expect(doodle.at(0.25, 0.77), "within the bold dot").toEqual(BLUE);
  expect(doodle.at(0.75, 0.75), "the undone stroke").toEqual(NO_INK);
});

test("acceptance 7: offline doodle", async ({ couple: { noor, sam } }) => {
  const { page } = noor;
  await press(noor, "Draw");
  await noor.goOffline();
  await drawStroke(page, ACROSS);
  await press(noor, "Send");
  await expect(page.getByText("Waiting to send")).toBeVisible();

  await page.reload();
  await press(noor, "Try again");
  await expect(page.getByText("It’s safe in your outbox")).toBeVisible();
  await expect(page.getByText("Saved for Sam")).toBeHidden();
  expect((await sam.home()).doodle).toBeNull();

  await noor.goOnline();
  await expect(page.getByText("Saved for Sam")).toBeVisible();
  await expect(sam.page.getByText("From Noor")).toBeVisible();
  expect((await sam.get("/doodles")).data.doodles).toHaveLength(1);
});

test("a doodle that goes after its author has moved on is confirmed where they are", async ({
  server,
  openPhone,
}) => {
  const noor = await openPhone({ person: (await server.pair()).noor, path: "/draw" });
  await drawStroke(noor.page, ACROSS);
  await noor.goOffline();
  await press(noor, "Send");
  await expect(noor.page.getByText("Waiting to send")).toBeVisible();
  await noor.page.goto("/notes");
  await noor.goOnline();
  await expect(noor.page.getByText("Saved for Sam")).toBeVisible();
});

test("the list clears the badge, and only the author can delete, for both", async ({
  server,
  openPhone,
}) => {
  const pair = await server.pair();
  await pair.noor.post("/doodles", await imageForm());
  const noor = await openPhone({ person: pair.noor, path: "/doodles" });
  const sam = await openPhone({ person: pair.sam, path: "/doodles" });
  await expect(sam.page.getByRole("img", { name: "Noor’s doodle" })).toBeVisible();
  await expect(sam.page.getByRole("button", { name: "Delete" })).toBeHidden();
  await expect.poll(async () => (await sam.home()).notices).toEqual([]);

  await press(noor, "Delete your doodle");
  await press(noor, "Delete it");
  for (const { page } of [noor, sam]) await expect(page.getByText("No doodles yet")).toBeVisible();
});
