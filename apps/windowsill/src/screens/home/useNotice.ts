import type { Home, Notice, NoticeKind } from "@windowsill/shared/home";
import { useSend } from "../../hooks/useSend";

type Dismissable = Notice & { dismiss: () => void };

export function useNotice({ notices }: Home, kind: NoticeKind): Dismissable | undefined {
  const { send } = useSend("dismiss");
  const notice = notices.find((each) => each.kind === kind);
  return notice && { ...notice, dismiss: () => send({ body: { kind, id: notice.id } }) };
}
