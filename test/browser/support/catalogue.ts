import { expect, test } from "./fixtures";
import { untilStill } from "./stillness";
import { pairing, signingIn } from "./tours/arrival";
import { doodlesAndNudges, moments, notes } from "./tours/gifts";
import { outbox } from "./tours/outbox";
import { picks, question, wouldYouRather } from "./tours/rituals";
import { empty, error, offline } from "./tours/states";
import { closedWorld, home, keepsake, settings } from "./tours/world";

/** Between them, these tours stop at every screen, sheet and dialog, filled to its limits. */
export const everyScreen = {
  keepsake,
  picks,
  moments,
  settings,
  pairing,
  doodlesAndNudges,
  home,
  wouldYouRather,
  notes,
  outbox,
  question,
  closedWorld,
  signingIn,
};

/** Each of these stops at every route, in one state. */
export const everyState = { error, offline, empty };

/** The dev build draws these in place of the phone's own. */
const NO_NOTIFICATIONS = '[aria-label="Notification"] { display: none !important }';

/** Declares a test for each tour, which hands `inspect` the page and a name at each stop. */
export function takeTours(tours, inspect) {
  for (const [tourName, tour] of Object.entries(tours)) {
    test(tourName, async ({ server, openPhone }) => {
      async function visit(options) {
        const phone = await openPhone({ reducedMotion: "reduce", ...options });
        const { page } = phone;
        const press = (name, role = "button") =>
          page.getByRole(role, { name, exact: true }).last().click();

        /** `sign` is a text or a locator that shows that the screen has arrived. */
        async function show(name, title, sign) {
          const arrived = typeof sign === "string" ? page.getByText(sign) : sign;
          await expect(arrived.filter({ visible: true }).first()).toBeVisible();
          await expect(page).toHaveTitle(
            typeof title === "string" ? `${title} · Windowsill` : title,
          );
          await page.addStyleTag({ content: NO_NOTIFICATIONS });
          await untilStill(page);
          await inspect(page, `${tourName}: ${name}`);
        }
        return { ...phone, press, show };
      }
      await tour({ server, visit });
    });
  }
}
