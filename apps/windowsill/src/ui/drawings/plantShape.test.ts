import { stageStart } from "@windowsill/shared/plant";
import { expect, test } from "vitest";
import { plantShape } from "./plantShape";

test("every point of growth makes the plant taller, and every leaf stays on its stem", () => {
  for (let growth = stageStart.sprout + 1; growth <= stageStart.bloom; growth++) {
    const before = plantShape(growth - 1);
    const { tip, leaves } = plantShape(growth);
    expect(tip.y).toBeLessThan(before.tip.y);
    expect(leaves.length).toBeGreaterThanOrEqual(before.leaves.length);
    expect(leaves.filter((leaf) => leaf.y <= tip.y)).toEqual([]);
  }
});
