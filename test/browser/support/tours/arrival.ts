import { newEmail } from "../serverControls";
import { NAMES } from "./longest";

export async function signingIn({ visit }) {
  const { page, press, show } = await visit({ path: "/sign-in" });
  await show("welcome", "Sign in", "A small place for two.");
  await press("Use a password");
  await press("Sign in");
  await show("password with errors", "Welcome back", page.getByRole("alert"));
  await press("Back");
  await page.getByRole("textbox", { name: "Email" }).fill(newEmail());
  await press("Email me a code");
  await show("code", "Check your email", "Send another code");
}

export async function pairing({ server, visit }) {
  const { page, press, show } = await visit({ person: await server.person() });
  await show("choice", "Pairing", "Join with code");
  await press("Settings");
  await show("account", "Settings", "Not chosen yet");
  await press("Back");

  await press("Join with code");
  await page.getByLabel("Invite code").fill("WWWMMM");
  await page.getByLabel("Your name").fill(NAMES[0]);
  await press("Join our world");
  await show("join refused", "Join with code", "Code not found");
  await press("Back");

  await press("Start our world");
  await show("start", "Start our world", "Get our code");
  await press("Get our code");
  await show("invite", "Invite", "Share the code");
  await press("New code");
  await show("new code", "Invite", "Make a new code?");
  await server.advance({ days: 8 });
  await page.reload();
  await show("expired", "Invite", "Your code has expired");
}
