import { everyScreen, everyState, takeTours } from "./support/catalogue";
import { withLargeText } from "./support/largeText";
import { PHONE, restyle, SMALL_PHONE } from "./support/stillness";

takeTours({ ...everyState, ...everyScreen }, async (page, name) => {
  const file = `${name.match(/\w+/g).join("-").toLowerCase()}.png`;
  const shoot = (folder) => page.screenshot({ path: `screenshots/${folder}/${file}` });

  async function shootAs(colorScheme, viewport) {
    await restyle(page, { colorScheme, viewport });
    await shoot(`${colorScheme}-${viewport.width}`);
  }

  await shootAs("dark", PHONE);
  await shootAs("dark", SMALL_PHONE);
  await shootAs("light", SMALL_PHONE);
  await withLargeText(page, () => shoot("large-text"));
  await shootAs("light", PHONE);
});
