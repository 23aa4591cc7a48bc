import { signInApi } from "@windowsill/shared/signIn";
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  type AppleAuthenticationCredential,
  AppleAuthenticationScope,
  signInAsync,
} from "expo-apple-authentication";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Notice } from "../../ui/Notice";
import { layout, useTheme } from "../../ui/theme";
import { useSignIn } from "./useSignIn";

/** Null if the person closed Apple's sheet. */
async function askApple(nonce: string): Promise<AppleAuthenticationCredential | null> {
  try {
    return await signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] });
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED") return null;
    throw error;
  }
}

export function AppleButton(): ReactElement {
  const { scheme } = useTheme();
  const signIn = useSignIn(async (guest, { deviceName }) => {
    const { nonce } = await guest.call(signInApi.appleNonce);
    const credential = await askApple(nonce);
    if (!credential?.identityToken) return null;
    const { identityToken, authorizationCode } = credential;
    const body = { identityToken, authorizationCode: authorizationCode ?? undefined, deviceName };
    return guest.call(signInApi.withApple, { body });
  });

  return (
    <>
      <AppleAuthenticationButton
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={AppleAuthenticationButtonStyle[scheme === "dark" ? "WHITE" : "BLACK"]}
        cornerRadius={layout.control / 2}
        onPress={() => signIn.run({})}
        style={styles.button}
      />
      {signIn.error ? <Notice kind="error" message={signIn.error} /> : null}
    </>
  );
}

const styles = StyleSheet.create({ button: { height: layout.control } });
