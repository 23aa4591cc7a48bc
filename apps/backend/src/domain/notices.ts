import { type Notice, type NoticeKind, noticeKinds } from "@windowsill/shared/home";

/** It shows from `at` until it is dismissed, or `until` if that comes first. */
type StoredNotice = Omit<Notice, "kind"> & { until?: string };

/** One of each kind at most: a newer one takes the place of the last. */
export type NoticeBoard = Partial<Record<NoticeKind, StoredNotice>>;

export function noticesShowing(board: NoticeBoard, now: string): Notice[] {
  return noticeKinds.flatMap((kind) => {
    const notice = board[kind];
    if (!notice || notice.at > now || (notice.until && notice.until <= now)) return [];
    return { kind, id: notice.id, at: notice.at, detail: notice.detail };
  });
}
