import { signInApi } from "@windowsill/shared/signIn";
import { deviceName, modelName, osName } from "expo-device";
import { Keyboard, Platform } from "react-native";
import type { Client } from "../../api/client";
import { useSession } from "../../hooks/useSession";
import { type Task, useTask } from "../../hooks/useTask";

/** A name that the server would refuse is left out, as it must never stop a sign-in. */
function nameOfDevice(): string | undefined {
  const browser = osName ? `Browser on ${osName}` : "Browser";
  // iOS gives every iPhone the name "iPhone", so the model says more.
  const name = Platform.select({ web: browser, ios: modelName, default: deviceName ?? modelName });
  return signInApi.withCode.body.shape.deviceName.safeParse(name).data;
}

type Prove<Proof> = (
  guest: Client,
  body: Proof & { deviceName?: string },
) => Promise<{ token: string } | null>;

/** Starts a session with the token that `prove` gets, unless the person backed out. */
export function useSignIn<Proof extends object>(prove: Prove<Proof>): Task<[Proof], void> {
  const session = useSession();
  return useTask(async (proof: Proof) => {
    const reply = await prove(session.guest, { ...proof, deviceName: nameOfDevice() });
    if (reply) await session.signIn(reply.token);
  });
}

export function useSendCode(): Task<[email: string], undefined> {
  const { guest } = useSession();
  return useTask((email: string) => {
    // A screen makes room only for a keyboard that opens after it has appeared.
    Keyboard.dismiss();
    return guest.call(signInApi.sendCode, { body: { email } });
  });
}
