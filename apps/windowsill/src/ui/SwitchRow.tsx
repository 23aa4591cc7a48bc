import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ListRow } from "./ListRow";
import { Toggle, type ToggleProps } from "./Toggle";

type Props = Omit<ToggleProps, "label"> & { title: string; detail?: string; icon?: LucideIcon };

export function SwitchRow({ title, detail, icon, ...toggle }: Props): ReactElement {
  return (
    <ListRow
      title={title}
      detail={detail}
      icon={icon}
      trailing={<Toggle label={title} {...toggle} />}
    />
  );
}
