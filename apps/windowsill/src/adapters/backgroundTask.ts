import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK = "windowsill.refresh";
const MINUTES_BETWEEN = 15;

export function runPeriodically(work: () => Promise<void>): Promise<void> {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN });
}
