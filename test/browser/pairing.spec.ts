import { expect, test } from "./support/fixtures";
import { button, heading, press, words } from "./support/ritualSteps";
import { newEmail } from "./support/serverControls";
import { signInByCode } from "./support/signIn";

async function join(phone, code, name) {
  await press(phone, "Join with code");
  await phone.page.getByRole("textbox", { name: "Invite code" }).fill(code);
  await phone.page.getByRole("textbox", { name: "Your name" }).fill(name);
  await press(phone, "Join our world");
}

test("acceptance 1: pairing", async ({ server, openPhone }) => {
  const [noor, sam] = await Promise.all([openPhone(), openPhone()]);
  await Promise.all([noor, sam].map((phone) => signInByCode(phone, server, newEmail())));

  await press(noor, "Start our world");
  await noor.page.getByRole("textbox", { name: "Your name" }).fill("Noor");
  await press(noor, "Get our code");
  const code = await noor.page.getByRole("img", { name: /^Invite code/ }).textContent();
  expect(code).toMatch(/^[A-Z0-9]{6}$/);

  await join(sam, code.toLowerCase(), "Sam");
  await expect(heading(sam, "Sam & Noor")).toBeVisible();
  await expect(heading(noor, "Noor & Sam")).toBeVisible();
});

test("acceptance 2: invalid code", async ({ server, openPhone }) => {
  const { code } = await server.pair();
  const third = await openPhone({ person: await server.person() });
  await join(third, code, "Kit");
  await expect(words(third, "This world already has two people")).toBeVisible();
});

test("signing in by e-mail code leads a paired person home, and lasts", async ({
  server,
  openPhone,
}) => {
  const { noor } = await server.pair();
  const phone = await openPhone();
  await signInByCode(phone, server, noor.email);
  await expect(heading(phone, "Noor & Sam")).toBeVisible();
  await phone.page.reload();
  await expect(button(phone, "Play")).toBeVisible();
});

test("an invite link survives sign-in, and never joins by itself", async ({
  server,
  openPhone,
}) => {
  const noor = await server.person();
  const { data } = await noor.post("/couples", { displayName: "Noor", timezone: "Europe/London" });
  const sam = await openPhone({ path: `/join/${data.inviteCode}` });
  await signInByCode(sam, server, newEmail());

  await expect(sam.page.getByRole("textbox", { name: "Invite code" })).toHaveValue(data.inviteCode);
  expect((await noor.get("/me")).data.invite).not.toBeNull();
  await sam.page.getByRole("textbox", { name: "Your name" }).fill("Sam");
  await press(sam, "Join our world");
  await expect(heading(sam, "Sam & Noor")).toBeVisible();
});
