import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { createSettableClock, type SettableClock } from "./settableClock";

/** Remembers how far it was moved. Otherwise a restart would leave couples ahead of the clock. */
export function createKeptClock(file: string): SettableClock {
  const clock = createSettableClock();
  if (existsSync(file)) clock.set(new Date(Date.now() + Number(readFileSync(file, "utf8"))));
  return {
    now: clock.now,
    set(instant: string | Date | null): void {
      clock.set(instant);
      mkdirSync(path.dirname(file), { recursive: true });
      writeFileSync(file, String(+clock.now() - Date.now()));
    },
  };
}
