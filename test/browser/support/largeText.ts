import { untilStill } from "./stillness";

/** Where the app limits a phone's text size, with props that react-native-web ignores. */
const LIMITED_SCALES = [
  ['[role="navigation"]', 1.4],
  ['[role="img"][aria-label^="Invite code"]', 1.3],
  [
    '[aria-label^="Widget preview"], [role="checkbox"], [role="main"] [aria-hidden="true"]:not([inert])',
    1,
  ],
];

function doubleText(limitedScales) {
  const holdsText = (element) =>
    element.matches("input, textarea") ||
    [...element.childNodes].some((node) => node instanceof Text);
  const texts = [...document.body.querySelectorAll("*")].filter(holdsText).map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const [, scale = 2] = limitedScales.find(([selector]) => element.closest(selector)) ?? [];
    const scaled = (length) => length.replace(/[\d.]+/, (pixels) => pixels * scale);
    return {
      style: element.style,
      own: { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight },
      large: { fontSize: scaled(fontSize), lineHeight: scaled(lineHeight) },
    };
  });
  for (const { style, large } of texts) Object.assign(style, large);
  return () => {
    for (const { style, own } of texts) Object.assign(style, own);
  };
}

/** react-native-web sets type in pixels, so this does what a phone's setting of 200% would. */
export async function withLargeText(page, look) {
  const undo = await page.evaluateHandle(doubleText, LIMITED_SCALES);
  await untilStill(page);
  const seen = await look();
  await undo.evaluate((restore) => restore());
  return seen;
}
