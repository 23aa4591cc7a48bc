import type { Home } from "@windowsill/shared/home";
import { router } from "expo-router";
import Heart from "lucide-react-native/icons/heart";
import MailOpen from "lucide-react-native/icons/mail-open";
import type { ReactElement } from "react";
import { Notice } from "../../ui/Notice";
import { useNotice } from "./useNotice";

export function WaitingGifts({ home }: { home: Home }): ReactElement {
  const nudge = useNotice(home, "nudge");
  const note = useNotice(home, "note_due");
  const { name } = home.partner;
  return (
    <>
      {nudge && (
        <Notice
          icon={Heart}
          message={`${name} is thinking of you ${nudge.detail ?? ""}`.trim()}
          action={{ label: "Dismiss", onPress: nudge.dismiss }}
        />
      )}
      {note && (
        <Notice
          icon={MailOpen}
          message={`A note from ${name} can be opened.`}
          action={{ label: "Read it", onPress: () => router.navigate("/notes") }}
        />
      )}
    </>
  );
}
