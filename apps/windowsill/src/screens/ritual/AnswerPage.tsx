import type { Ritual } from "@windowsill/shared/rituals";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { TopBar } from "../../ui/TopBar";
import { space } from "../../ui/theme";
import { typeNames } from "../rituals/standing";
import { PrivacyNote } from "./PrivacyNote";

type Props = {
  ritual: Ritual;
  error: string | undefined;
  disabled?: boolean;
  onSeal: () => void;
  children: ReactNode;
};

/** The page of a ritual that has a single prompt. */
export function AnswerPage({ ritual, error, disabled, onSeal, children }: Props): ReactElement {
  const footer = (
    <>
      {error && <Notice kind="error" message={error} />}
      <Button label="Seal my answer" disabled={disabled} onPress={onSeal} />
    </>
  );
  return (
    <Screen
      title={typeNames[ritual.type]}
      header={<TopBar title={ritual.title} />}
      footer={footer}
      centred
      style={styles.body}
    >
      {children}
      <PrivacyNote />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.xl },
});
