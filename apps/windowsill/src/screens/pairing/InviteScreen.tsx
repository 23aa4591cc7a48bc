import { accountApi, type Me } from "@windowsill/shared/account";
import { type Invite, pairingApi } from "@windowsill/shared/pairing";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useCommand } from "../../hooks/useCommand";
import { useSocketUp } from "../../hooks/useConnection";
import { useRead } from "../../hooks/useRead";
import { formatDay, localDayOf } from "../../lib/when";
import { Button } from "../../ui/Button";
import { Chip } from "../../ui/Chip";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { Notice } from "../../ui/Notice";
import { space } from "../../ui/theme";
import { Greeting } from "../arrival/Greeting";
import { CodeTiles } from "./CodeTiles";
import { ShareInvite } from "./ShareInvite";
import { UnpairedScreen } from "./UnpairedScreen";

const POLL_MS = 10_000;

export function InviteScreen({ invite }: { invite: NonNullable<Me["invite"]> }): ReactElement {
  useRead(accountApi.me, {}, { refetchInterval: useSocketUp() ? false : POLL_MS });
  return invite.expired ? <ExpiredInvite /> : <OpenInvite {...invite} />;
}

function JoinInstead(): ReactElement {
  return (
    <Button
      variant="quiet"
      label="I have a code instead"
      onPress={() => router.push("/pairing/join")}
    />
  );
}

function OpenInvite({ inviteCode, codeExpiresAt }: Invite): ReactElement {
  const renew = useCommand(pairingApi.renewCode);
  const [asking, setAsking] = useState(false);
  const lastDay = formatDay(localDayOf(codeExpiresAt));

  function stopAsking(): void {
    setAsking(false);
    renew.reset();
  }

  const footer = (
    <>
      <ShareInvite key={inviteCode} code={inviteCode} />
      <View style={styles.others}>
        <JoinInstead />
        <Button variant="quiet" label="New code" onPress={() => setAsking(true)} />
      </View>
    </>
  );
  return (
    <UnpairedScreen title="Invite" footer={footer}>
      <Greeting
        stage="seed"
        title="Your world is ready for two"
        message={`Send this code to your partner.\nIt works until ${lastDay}.`}
      />
      <CodeTiles code={inviteCode} />
      <Chip tone="leaf" label="This page opens when they join" style={styles.waiting} />
      <ConfirmDialog
        visible={asking}
        title="Make a new code?"
        message="This one will stop working, along with any link that you have sent."
        confirmLabel="Make a new code"
        busy={renew.busy}
        error={renew.error}
        onConfirm={async () => (await renew.run()) && stopAsking()}
        onCancel={stopAsking}
      />
    </UnpairedScreen>
  );
}

function ExpiredInvite(): ReactElement {
  const renew = useCommand(pairingApi.renewCode);
  const footer = (
    <>
      <Button label="Make a new code" busy={renew.busy} onPress={() => renew.run()} />
      <JoinInstead />
    </>
  );
  return (
    <UnpairedScreen title="Invite" footer={footer}>
      <Greeting
        stage="seed"
        title="Your code has expired"
        message="A code lasts seven days. Your world is still here, and a new code opens it."
      />
      {renew.error ? <Notice kind="error" message={renew.error} /> : null}
    </UnpairedScreen>
  );
}

const styles = StyleSheet.create({
  waiting: { alignSelf: "center" },
  others: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    columnGap: space.sm,
  },
});
