import { expect } from "./fixtures";

export async function signInByCode({ page }, server, email) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Email me a code" }).click();
  await expect.poll(() => server.mail(email)).toHaveLength(1);
  const [{ text }] = await server.mail(email);
  await page.getByRole("textbox", { name: "Code" }).fill(text.match(/\d{3} ?\d{3}/)[0]);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}
