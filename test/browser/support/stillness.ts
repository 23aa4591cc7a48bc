const QUIET_FRAMES = 3;

async function isStill(frames) {
  let changed = false;
  const watcher = new MutationObserver(() => {
    changed = true;
  });
  watcher.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let frame = 0; frame < frames; frame++) await new Promise(requestAnimationFrame);
  watcher.disconnect();

  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((each) => each.checkVisibility());
  const yetToFadeIn = shown('[style*="opacity: 0;"]').some(({ textContent }) => textContent);
  const loading = shown('[aria-label^="Loading"], [aria-busy="true"]').length > 0;
  const moving = document.getAnimations().some(({ playState }) => playState === "running");
  return !(changed || yetToFadeIn || loading || moving);
}

/** Waits until nothing on the page is loading, moving or about to appear. */
export async function untilStill(page) {
  while (!(await page.evaluate(isStill, QUIET_FRAMES)));
}

export async function restyle(page, { colorScheme, viewport }) {
  await Promise.all([page.emulateMedia({ colorScheme }), page.setViewportSize(viewport)]);
  await untilStill(page);
}

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
