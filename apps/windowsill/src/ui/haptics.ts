import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from "expo-haptics";

function feel(feedback: Promise<void>): void {
  // A device that can't vibrate must not fail the action that asked.
  feedback.catch(() => undefined);
}

export const haptics = {
  seal: (): void => feel(impactAsync(ImpactFeedbackStyle.Heavy)),
  match: (): void => feel(notificationAsync(NotificationFeedbackType.Success)),
  buzz: (): void => feel(notificationAsync(NotificationFeedbackType.Warning)),
};
