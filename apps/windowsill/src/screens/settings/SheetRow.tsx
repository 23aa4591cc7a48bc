import { type ComponentProps, type ReactElement, useState } from "react";
import { ListRow } from "../../ui/ListRow";

type Props = Omit<ComponentProps<typeof ListRow>, "onPress"> & {
  sheet: (close: () => void) => ReactElement;
};

/** A row that opens a sheet, which starts afresh each time. */
export function SheetRow({ sheet, ...row }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow {...row} onPress={() => setOpen(true)} />
      {open && sheet(() => setOpen(false))}
    </>
  );
}
