import { signInApi } from "@windowsill/shared/signIn";
import MailOpen from "lucide-react-native/icons/mail-open";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useForm } from "../../hooks/useForm";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { space } from "../../ui/theme";
import { Greeting } from "../arrival/Greeting";
import { useHasHeldInvite } from "../arrival/heldInvite";
import { AppleButton } from "./AppleButton";
import { EmailField } from "./EmailField";
import { useSendCode } from "./useSignIn";

type Props = {
  email: string;
  onEmail: (email: string) => void;
  onCodeSent: () => void;
  onPassword: () => void;
};

export function WelcomeStep({ email, onEmail, onCodeSent, onPassword }: Props): ReactElement {
  const invited = useHasHeldInvite();
  const sendCode = useSendCode();
  const form = useForm(signInApi.sendCode.body, { email });
  const submit = form.submit(async (body) => (await sendCode.run(body.email)) && onCodeSent());

  return (
    <Screen title="Sign in" centred>
      <Greeting stage="bloom" title="Windowsill" message="A small place for two." />
      {invited && <Notice icon={MailOpen} message="Sign in, and your invite will be waiting." />}
      <EmailField
        value={email}
        onChangeText={onEmail}
        onSubmitEditing={submit}
        returnKeyType="send"
        hint="New here? This makes your account too."
        error={form.errors.email ?? sendCode.error}
      />
      <View style={styles.ways}>
        <Button label="Email me a code" busy={sendCode.busy} onPress={submit} />
        {Platform.OS === "ios" && <AppleButton />}
        <Button variant="quiet" label="Use a password" onPress={onPassword} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ ways: { gap: space.sm } });
