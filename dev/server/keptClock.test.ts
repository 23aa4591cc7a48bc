import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { createKeptClock } from "./keptClock";

test("a moved clock is as far ahead after a restart, until it is returned to real time", () => {
  const folder = mkdtempSync(path.join(tmpdir(), "windowsill-clock-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const restart = () => createKeptClock(path.join(folder, "data/clock"));

  vi.setSystemTime("2027-03-01T12:00Z");
  restart().set("2027-03-04T12:00Z");
  vi.setSystemTime("2027-03-01T13:00Z");
  expect(restart().now()).toEqual(new Date("2027-03-04T13:00Z"));

  restart().set(null);
  expect(restart().now()).toEqual(new Date("2027-03-01T13:00Z"));
});
