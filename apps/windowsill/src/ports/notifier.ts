export interface LocalNotification {
  /** A later notification with the same key takes this one's place. */
  key: string;
  title: string;
  body: string;
}

export interface PlannedNotification extends LocalNotification {
  at: Date;
}

/** Notifications raised by the phone itself, and the badge on the app's icon. */
export interface Notifier {
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** Replaces everything that was scheduled before. */
  schedule(plan: PlannedNotification[]): Promise<void>;
  setBadge(count: number): Promise<void>;
  /** Removes what is shown, what is scheduled and the badge. */
  clear(): Promise<void>;
}
