import { drawDoodle } from "../../../../dev/server/sample/doodles";
import { playToday } from "../../../support/play";
import { lengthenRitual, longest, NAMES } from "./longest";

export async function home({ server, visit }) {
  const { noor, sam, id } = await server.pair({ names: NAMES, timezone: "America/New_York" });
  const { page, press, show } = await visit({ person: noor });
  await show("first day", "Home", "Everything you do grows it");

  await playToday(sam);
  await sam.post("/notes", { body: longest.note, openAt: "2027-03-01T13:00:00Z" });
  await server.advance({ days: 1 });
  await lengthenRitual(server, noor);
  await server.sql`update couples set points = 96 where id = ${id}`;
  await page.goto("about:blank");
  await playToday(sam);
  await sam.upload("/doodles", await drawDoodle(0));
  await sam.post("/nudges", { emoji: "🌙" });
  await page.goto("/");
  await show("busy", "Home", "is thinking of you");
  await press("Tend your plant");
  await show("bloom", "Home", "Your first bloom");
  await press("All days");
  await show("all days", "All days", "1 Mar");

  await page.goto("/join/K7M2QX");
  await show("invite while paired", "Invite", "You already have a world");
  await page.goto("/nowhere");
  await show("not found", "Not found", "There’s nothing here");
}

export async function keepsake({ server, visit }) {
  const { noor, sam, id } = await server.sample({ days: 9, names: NAMES });
  await server.sql`update couples set points = 99 where id = ${id}`;
  await playToday(noor);
  await noor.post("/dates", { title: longest.dateTitle, date: "2021-03-03", yearly: true });
  const { page, press, show } = await visit({ person: noor, path: "/keepsake" });
  await show("memories", "Keepsake", "Your first bloom");
  await press("Weeks", "tab");
  await show("weeks", "Keepsake", "This week");
  await press("Year", "tab");
  await show("year", "Keepsake", "February");
  await press(/^February/);
  await show("one month", "Memories", "Yesterday");
  await press("Back");

  await press("Dates", "tab");
  await show("dates", "Dates", longest.dateTitle);
  await press(new RegExp(longest.dateTitle));
  await show("edit date", "Dates", "Edit date");
  await press("Delete this date");
  await show("delete date", "Dates", "Delete this date?");

  await sam.post("/couples/leave");
  await show("world closed", "Pairing", "Your world has closed");
  await press(/^With /);
  await show("old keepsake", "Old keepsake", "Your first bloom");
  await press("Dates");
  await show("old dates", "Old keepsake", page.getByRole("dialog").getByText(longest.dateTitle));
}

export async function closedWorld({ server, visit }) {
  const { noor, sam, id } = await server.pair({ names: NAMES });
  const ritual = (await playToday(noor)).data;
  const note = await sam.post("/notes", { body: longest.note, openAt: "2027-03-01T13:00:00Z" });
  await server.advance({ hours: 2 });
  await noor.post(`/notes/${note.data.id}/open`);
  await sam.post("/couples/leave");
  const { page, press, show } = await visit({ person: noor, path: `/world/${id}` });
  await press(/^A note from/);
  await show("kept note", "Old keepsake", page.getByRole("dialog"));
  await page.goto(`/reveal/${ritual.id}?coupleId=${id}`);
  await show("reveal", "Reveal", "Still sealed");
  await press("Go to the ritual");
  await show("ritual", "Ritual", "This one stayed sealed");
}

export async function settings({ server, visit }) {
  const { noor } = await server.pair({ names: NAMES, timezone: "America/Argentina/Buenos_Aires" });
  const { page, press, show } = await visit({ person: noor, path: "/settings" });
  await show("list", "Settings", "Our day starts at");
  await press("Daily reminder", "switch");
  for (const row of [
    "Display name",
    "Set a password",
    "Our day starts at",
    "Remind me at",
    "Devices",
    "Leave the couple",
    "Delete account",
  ]) {
    await press(new RegExp(`^${row}`));
    await show(row, "Settings", page.getByRole("dialog"));
    await press("Close");
  }
}
