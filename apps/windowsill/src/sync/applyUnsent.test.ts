import { expect, test } from "vitest";
import { id, sampleHome, sampleNotice, sampleRitual } from "../../../../test/support/sampleReplies";
import { applyUnsent } from "./applyUnsent";

test("a queued dismissal hides its own notice, but not a newer one or another kind", () => {
  const notices = [sampleNotice("note", 5), sampleNotice("note_due", 5), sampleNotice("nudge", 7)];
  const unsent = [
    { kind: "dismiss", body: { kind: "note", id: id(5) } },
    { kind: "dismiss", body: { kind: "nudge", id: id(6) } },
  ];
  expect(applyUnsent(sampleHome({ notices }), unsent).notices).toEqual(notices.slice(1));
});

test("only the reveal that was opened counts as seen", () => {
  const ready = (number) => sampleRitual({ id: id(number), state: "revealed", status: "ready" });
  const home = sampleHome({ ritual: ready(3), earlier: ready(4) });
  expect(applyUnsent(home, [{ kind: "seen", id: id(4) }])).toMatchObject({
    ritual: { status: "ready" },
    earlier: { status: "seen" },
  });
});
