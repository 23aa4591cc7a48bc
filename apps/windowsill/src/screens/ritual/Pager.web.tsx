import {
  Children,
  type CSSProperties,
  type PointerEvent,
  type ReactElement,
  useRef,
  useState,
} from "react";
import { useReducedMotion } from "../../ui/useReducedMotion";
import type { PagerProps } from "./Pager";

const DRAG_STARTS_AT = 10;
const TURNS_AT = 56;
const arrowSteps: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export function Pager({ page, onPage, children }: PagerProps): ReactElement {
  const pressedAt = useRef(0);
  const [drag, setDrag] = useState<number | null>(null);
  const glides = !useReducedMotion() && drag === null;

  function turn(step = 0): void {
    const next = page + step;
    if (step && next >= 0 && next < Children.count(children)) onPage(next);
  }

  function follow(event: PointerEvent): void {
    const distance = event.clientX - pressedAt.current;
    if (!event.buttons || (drag === null && Math.abs(distance) < DRAG_STARTS_AT)) return;
    // Capturing also keeps the release from pressing the option under the pointer.
    event.currentTarget.setPointerCapture(event.pointerId);
    setDrag(distance);
  }

  function release(event: PointerEvent): void {
    const distance = event.clientX - pressedAt.current;
    if (Math.abs(distance) >= TURNS_AT) turn(-Math.sign(distance));
    setDrag(null);
  }

  const position = {
    transform: `translateX(calc(${page * -100}% + ${drag ?? 0}px))`,
    transition: glides ? "transform 320ms cubic-bezier(0.33, 1, 0.68, 1)" : "none",
  };
  return (
    <section
      aria-label="Cards"
      onPointerDown={(event) => {
        pressedAt.current = event.clientX;
      }}
      onPointerMove={follow}
      onPointerUp={release}
      onPointerCancel={() => setDrag(null)}
      onKeyDown={(event) => turn(arrowSteps[event.key])}
      style={styles.pager}
    >
      <div style={{ ...styles.pages, ...position }}>
        {Children.map(children, (child, place) => (
          <div inert={place !== page} aria-hidden={place !== page} style={styles.page}>
            {child}
          </div>
        ))}
      </div>
    </section>
  );
}

const styles = {
  // "hidden" would let the browser scroll sideways to whatever takes the focus.
  pager: { position: "relative", flex: 1, overflow: "clip", userSelect: "none" },
  pages: { position: "absolute", inset: 0, display: "flex" },
  page: {
    display: "flex",
    flexDirection: "column",
    flex: "0 0 100%",
    overflowY: "auto",
    touchAction: "pan-y pinch-zoom",
  },
} satisfies Record<string, CSSProperties>;
