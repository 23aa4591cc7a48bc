import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import type { ReactElement } from "react";
import { Section } from "../../ui/Section";
import { DevicesSheet } from "./DevicesSheet";
import { RestoreRow } from "./RestoreRow";
import { SheetRow } from "./SheetRow";
import { SignOutRow } from "./SignOutRow";

export function AccountSection(): ReactElement {
  return (
    <Section title="Account">
      <SheetRow
        icon={MonitorSmartphone}
        title="Devices"
        sheet={(close) => <DevicesSheet onClose={close} />}
      />
      <RestoreRow />
      <SignOutRow />
    </Section>
  );
}
