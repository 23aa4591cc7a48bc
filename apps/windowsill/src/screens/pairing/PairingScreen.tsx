import { router } from "expo-router";
import type { ReactElement } from "react";
import { useMe } from "../../hooks/useRead";
import { Button } from "../../ui/Button";
import { Greeting } from "../arrival/Greeting";
import { InviteScreen } from "./InviteScreen";
import { UnpairedScreen } from "./UnpairedScreen";

const welcome = {
  title: "A place for just the two of you",
  message: "One of you starts it, and the other joins with a code. Nobody else can see in.",
};

const afterAnEnding = {
  title: "Your world has closed",
  message: "Its keepsake is still yours to read. You can begin another whenever you like.",
};

export function PairingScreen(): ReactElement {
  const { invite, pastWorlds } = useMe();
  if (invite) return <InviteScreen invite={invite} />;

  const choices = (
    <>
      <Button label="Start our world" onPress={() => router.push("/pairing/start")} />
      <Button
        variant="secondary"
        label="Join with code"
        onPress={() => router.push("/pairing/join")}
      />
    </>
  );
  return (
    <UnpairedScreen title="Pairing" footer={choices}>
      <Greeting stage="sprout" {...(pastWorlds.length > 0 ? afterAnEnding : welcome)} />
    </UnpairedScreen>
  );
}
