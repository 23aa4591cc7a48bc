import { expect } from "./fixtures";

export const SEALED = "Sealed — waiting for your partner";

export const button = ({ page }, name) => page.getByRole("button", { name, exact: true });
export const heading = ({ page }, name) => page.getByRole("heading", { name, exact: true });
export const press = (phone, name) => button(phone, name).click();

/** Screens further down the stack stay in the page, hidden. */
export const words = ({ page }, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export async function todaysRitual(person) {
  const { ritual } = await person.home();
  return (await person.get(`/rituals/${ritual.id}`)).data;
}

export const option = ({ page }, prompt, value) =>
  page.getByRole("radio", { name: prompt[`option${value}`], exact: true });

/** Taps one option on each card, such as "ABAAB". */
export async function pick(phone, prompts, values) {
  for (const [place, value] of [...values].entries()) {
    await option(phone, prompts[place], value).click();
  }
}

export async function playPicks(phone, values) {
  const ritual = await todaysRitual(phone);
  await press(phone, "Play");
  await pick(phone, ritual.prompts, values);
  await press(phone, "Seal my picks");
  return ritual;
}

/** Waits until the phone has saved a read that holds this text, so that it is there offline. */
export async function untilSaved({ page }, text) {
  const saved = () => page.evaluate(() => localStorage.getItem("windowsill.cache") ?? "");
  await expect.poll(saved).toContain(text);
}
