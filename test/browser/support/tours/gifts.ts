import { drawDoodle } from "../../../../dev/server/sample/doodles";
import { drawPhoto, moments as sampleMoments } from "../../../../dev/server/sample/photos";
import { choosePhoto, drawStroke } from "../pictures";
import { longest, NAMES } from "./longest";

export async function doodlesAndNudges({ server, visit }) {
  const { noor, sam } = await server.pair({ names: NAMES });
  await sam.upload("/doodles", await drawDoodle(1));
  const { page, press, show } = await visit({ person: noor, path: "/draw" });
  await drawStroke(page, [
    [0.25, 0.5],
    [0.45, 0.7],
    [0.75, 0.3],
  ]);
  await show("canvas", "Draw", "Send");
  await press("Widget setup");
  await show("widget on iPhone", "Widget setup", "Lock screen preview");
  await press("Android", "tab");
  await show("widget on Android", "Widget setup", "Home screen preview");
  await press("Back");
  await press("Send");
  await show("saved", "Draw", "Saved for");
  await press("Draw another");
  await press("Doodles");
  await show("list", "Doodles", page.getByLabel("Delete your doodle"));
  await press("Delete your doodle");
  await show("delete", "Doodles", "Delete this doodle?");

  await page.goto("/nudge");
  await press("Send “thinking of you”");
  await show("nudge", "Nudge", page.getByRole("main").getByRole("status"));
  await sam.post("/nudges", {});
  await show("nudge arriving", "Nudge", "is thinking of you");
}

export async function notes({ server, visit }) {
  const { noor, sam } = await server.pair({ names: NAMES, timezone: "Asia/Tokyo" });
  for (const openAt of ["2027-03-01T13:00:00Z", "2027-09-22T11:45:00Z"]) {
    await sam.post("/notes", { body: longest.note, openAt });
  }
  await server.advance({ hours: 2 });
  const { page, press, show } = await visit({ person: noor, path: "/notes" });
  await press("Write a note");
  await page.getByLabel("Your note").fill(longest.note);
  await show("form", "New note", "Seal it");
  await press("Seal it");
  await show("sealed", "New note", "Sealed for");
  await press("Done");
  await press(/Ready to open/);
  await show("letter", "Note", longest.note);
  await press("Back");
  await show("list", "Notes", longest.note);
  await press(/Opens in/);
  await press("Delete this note");
  await show("delete", "Note", "Delete this note?");
}

export async function moments({ server, visit }) {
  const { noor, sam } = await server.pair({ names: NAMES });
  const [mine, theirs] = await Promise.all(sampleMoments[0].scenes.map(drawPhoto));
  const { page, press, show } = await visit({ person: noor, path: "/moments" });
  await show("none", "Photo moments", "No photo moments yet");
  await press("Start a moment");
  await page.getByLabel("Or your own prompt").fill(longest.momentPrompt);
  await show("start", "Photo moments", "A photo each, of…");
  await press("Start");
  await show("open", "Photo moment", "Take a photo");
  await choosePhoto(page, mine);
  await show("review", "Photo moment", "This one?");
  await press("Send this photo");
  await show("waiting", "Photo moment", "Only you can see yours");

  const [{ id }] = (await sam.get("/moments")).data.moments;
  await sam.upload(`/moments/${id}/photos`, theirs);
  const theirPhoto = page.getByRole("button", { name: "’s photo, show it whole" });
  await show("revealed", "Photo moment", theirPhoto);
  await theirPhoto.click();
  await show("whole photo", "Photo moment", page.getByRole("dialog"));
  await press("Close");
  await press("Delete my photo");
  await show("delete", "Photo moment", "Delete this photo?");
  await press("Keep it");
  await press("Back");
  await show("list", "Photo moments", "Start a moment");
}
