import { accountApi } from "@windowsill/shared/account";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { useCommand } from "../../hooks/useCommand";
import { useNow } from "../../hooks/useNow";
import { useRead } from "../../hooks/useRead";
import { formatInstant } from "../../lib/when";
import { Loaded } from "../../shell/Loaded";
import { Button } from "../../ui/Button";
import { ListRow } from "../../ui/ListRow";
import { Notice } from "../../ui/Notice";
import { Section } from "../../ui/Section";
import { Sheet } from "../../ui/Sheet";

export function DevicesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const devices = useRead(accountApi.devices);
  const signOutElsewhere = useCommand(accountApi.signOutElsewhere);
  const now = useNow();
  const footer = devices.data?.sessions.some(({ current }) => !current) ? (
    <>
      {signOutElsewhere.error ? <Notice kind="error" message={signOutElsewhere.error} /> : null}
      <Button
        variant="destructive"
        label="Sign out on other devices"
        busy={signOutElsewhere.busy}
        onPress={() => signOutElsewhere.run()}
      />
    </>
  ) : (
    <Notice kind="success" message="You’re signed in only here." />
  );

  return (
    <Sheet visible title="Devices" onClose={onClose} footer={devices.data && footer}>
      <Loaded query={devices}>
        {({ sessions }) => (
          <Section>
            {[...sessions]
              .sort((a, b) => Number(b.current) - Number(a.current))
              .map(({ id, deviceName, createdAt, current }) => (
                <ListRow
                  key={id}
                  icon={Smartphone}
                  title={current ? "This device" : (deviceName ?? "Another device")}
                  detail={`Since ${formatInstant(createdAt, now)}`}
                />
              ))}
          </Section>
        )}
      </Loaded>
    </Sheet>
  );
}
