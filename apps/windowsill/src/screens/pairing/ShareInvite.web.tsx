import { setStringAsync } from "expo-clipboard";
import { type ReactElement, useState } from "react";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { inviteMessage } from "./inviteMessage";

export function ShareInvite({ code }: { code: string }): ReactElement {
  const [copied, setCopied] = useState<boolean>();

  async function share(): Promise<void> {
    const text = inviteMessage(code);
    // Closing the share sheet rejects, and needs no word.
    if (navigator.share) await navigator.share({ text }).catch(() => undefined);
    else setCopied(await setStringAsync(text).catch(() => false));
  }

  return (
    <>
      {copied && (
        <Notice kind="success" message="Copied. Paste it into a message to your partner." />
      )}
      {copied === false && (
        <Notice kind="error" message={`It couldn’t be copied. Your code is ${code}.`} />
      )}
      <Button label="Share the code" onPress={share} />
    </>
  );
}
