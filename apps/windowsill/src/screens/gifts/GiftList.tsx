import type { ComponentProps, ReactElement, ReactNode } from "react";
import { useWorld } from "../../hooks/useWorld";
import { PagedList } from "../../shell/PagedList";
import type { Entry } from "../../sync/sends";
import { type Action, Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Screen } from "../../ui/Screen";
import { TopBar } from "../../ui/TopBar";
import { UnsentCards } from "../unsent/UnsentCards";

type Props<Page, Item> = Pick<
  ComponentProps<typeof PagedList<Page, Item>>,
  "query" | "renderItem" | "columns"
> & {
  title: string;
  items: Item[];
  unsent: Entry[];
  /** These two are shown while the list is empty. */
  picture: Pick<ComponentProps<typeof EmptyState>, "icon" | "drawing">;
  invitation: string;
  action: Action | undefined;
  /** Dialogs. */
  children?: ReactNode;
};

/** One kind of gift, under those still in the outbox. A closed world offers nothing new. */
export function GiftList<Page, Item extends { id: string }>({
  title,
  items,
  unsent,
  picture,
  invitation,
  action,
  children,
  ...list
}: Props<Page, Item>): ReactElement {
  const { readOnly } = useWorld();
  const outbox = !readOnly && unsent.length > 0 ? <UnsentCards entries={unsent} /> : null;
  const none = `No ${title.toLowerCase()}`;
  const words = readOnly
    ? { title: `${none} here` }
    : { title: `${none} yet`, message: invitation };

  return (
    <Screen
      title={title}
      header={<TopBar title={title} exit="back" />}
      footer={action && !readOnly && <Button {...action} />}
      scroll={false}
      style={{ padding: 0 }}
    >
      <PagedList
        {...list}
        itemsOf={() => items}
        keyOf={({ id }) => id}
        header={outbox}
        empty={outbox ? null : <EmptyState {...picture} {...words} />}
      />
      {children}
    </Screen>
  );
}
