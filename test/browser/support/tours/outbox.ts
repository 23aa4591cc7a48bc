import { fillDate } from "../forms";
import { pick, todaysRitual } from "../ritualSteps";
import { longest, NAMES } from "./longest";

export async function outbox({ server, visit }) {
  await server.advance({ days: 1 });
  const { noor } = await server.pair({ names: NAMES });
  const phone = await visit({ person: noor });
  const { page, press, show } = phone;
  await press("Play");
  await pick(phone, (await todaysRitual(noor)).prompts, "A");
  await phone.goOffline();
  await press("Seal my answer");
  await show("answer", "Your answer", "Waiting to send");
  await press("Close");

  await press("Dates", "tab");
  await press("Add a date");
  await page.getByLabel("Title").fill(longest.dateTitle);
  await press("Close");
  await show("discard changes", "Dates", "Discard your changes?");
  await press("Keep editing");
  await fillDate(page, longest.dateTitle, "2027-09-22");
  await show("date", "Dates", "This needs a connection");
  await press("Settings", "tab");
  await press("Sign out");
  await show("sign out", "Settings", "Not everything has been sent");
  await press("Stay signed in");

  await press(/^Home/, "tab");
  await press("Have a look");
  await show("list", "Outbox", "Show me");
  await press("Discard");
  await show("discard", "Outbox", "Discard this?");
}
