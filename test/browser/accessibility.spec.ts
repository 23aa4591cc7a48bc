import { AxeBuilder } from "@axe-core/playwright";
import { everyScreen, takeTours } from "./support/catalogue";
import { findCutOff } from "./support/cutOff";
import { expect } from "./support/fixtures";
import { withLargeText } from "./support/largeText";
import { PHONE, restyle, SMALL_PHONE } from "./support/stillness";

const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
/** The themes differ in nothing but colour. */
const COLOUR_RULES = ["color-contrast", "link-in-text-block"];

async function violations(page, runOnly) {
  // Loading axe takes longer than running it, so a page that has it keeps it.
  const axeSource = (await page.evaluate(() => "axe" in window)) ? "void 0" : undefined;
  // The app has no frames, and the default mode opens a second page for each run.
  const axe = new AxeBuilder({ page, axeSource }).setLegacyMode();
  const results = await axe.options({ runOnly, resultTypes: ["violations"] }).analyze();
  return results.violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

takeTours(everyScreen, async (page, name) => {
  expect.soft(await violations(page, WCAG_22_AA), `${name}, light`).toEqual([]);

  await restyle(page, { colorScheme: "dark", viewport: SMALL_PHONE });
  expect.soft(await violations(page, COLOUR_RULES), `${name}, dark`).toEqual([]);
  const cutOff = await withLargeText(page, () => page.evaluate(findCutOff));
  expect.soft(cutOff, `${name}, text at 200%`).toEqual([]);

  await restyle(page, { colorScheme: "light", viewport: PHONE });
});
