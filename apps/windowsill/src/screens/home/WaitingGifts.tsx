import type { Home } from "@windowsill/shared/home";
import { router } from "expo-router";
import Heart from "lucide-react-native/icons/heart";
import MailOpen from "lucide-react-native/icons/mail-open";
import type { ReactElement } from "react";
import { Notice } from "../../ui/Notice";
import { nudgeWords } from "./homeWords";
import { useNotice } from "./useNotice";

export function WaitingGifts({ home, now }: { home: Home; now: Date }): ReactElement {
  const nudge = useNotice(home, "nudge");
  const note = useNotice(home, "note_due");
  const { name } = home.partner;
  return (
    <>
      {nudge && (
        <Notice
          icon={Heart}
          message={nudgeWords(name, nudge, now)}
          action={{ label: "Dismiss", onPress: nudge.dismiss }}
        />
      )}
      {note && (
        <Notice
          icon={MailOpen}
          message={`A note from ${name} can be opened.`}
          action={{ label: "Read it", onPress: () => router.navigate(`/notes/${note.id}`) }}
        />
      )}
    </>
  );
}
