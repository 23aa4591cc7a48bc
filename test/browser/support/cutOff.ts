/** Runs in the page. Lists what can't be read in full, even by scrolling up and down. */
export function findCutOff() {
  const SLACK = 2;
  const LEAST_ROOM_TO_SCROLL = 120;
  const problems = new Set();
  const top = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;

  function boxOfWords(element) {
    const box = element.getBoundingClientRect();
    // A preview ends in an ellipsis by design, and leads to the whole text.
    if (getComputedStyle(element).textOverflow === "ellipsis" || !element.firstChild) return box;
    const range = new Range();
    range.selectNodeContents(element);
    const { x, width } = range.getBoundingClientRect();
    // A space at the end of a line hangs outside its box.
    return element.scrollWidth > box.width + SLACK ? new DOMRect(x, box.y, width, box.height) : box;
  }

  function check(element, name) {
    let inner = boxOfWords(element);
    for (let frame = element.parentElement; frame; frame = frame.parentElement) {
      const { overflowY, backgroundColor } = getComputedStyle(frame);
      if (overflowY === "visible" && backgroundColor === "rgba(0, 0, 0, 0)") continue;
      const outer = frame.getBoundingClientRect();
      const onlyHeard = outer.width <= 1;
      if (onlyHeard) return;
      if (inner.left < outer.left - SLACK || inner.right > outer.right + SLACK) {
        return problems.add(`“${name}” overflows sideways`);
      }
      if (overflowY === "auto" && frame.scrollHeight > frame.clientHeight) {
        if (outer.height < LEAST_ROOM_TO_SCROLL)
          problems.add(`${outer.height} points to scroll in`);
        inner = outer;
      }
      const hangsOver = getComputedStyle(frame).position === "absolute";
      if (inner.top < outer.top - SLACK || inner.bottom > outer.bottom + SLACK) {
        return problems.add(`“${name}” is cut off`);
      }
      if (hangsOver) return;
    }
  }

  for (const element of top.querySelectorAll("*")) {
    const isControl = element.matches("button, input, textarea");
    const holdsText = [...element.childNodes].some((node) => node instanceof Text);
    const shown = element.checkVisibility() && !element.closest('[aria-hidden="true"]');
    if (shown && (isControl || holdsText)) {
      check(element, element.ariaLabel ?? element.textContent.slice(0, 40));
    }
  }
  return [...problems];
}
