import { type Topic, topicSchema } from "@windowsill/shared/account";
import type { LucideIcon } from "lucide-react-native";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Camera from "lucide-react-native/icons/camera";
import Heart from "lucide-react-native/icons/heart";
import Mail from "lucide-react-native/icons/mail";
import MessageHeart from "lucide-react-native/icons/message-circle-heart";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useNotificationPermission } from "../../device/useNotificationPermission";
import { Section } from "../../ui/Section";
import { SwitchRow } from "../../ui/SwitchRow";
import { Outcome } from "./Outcome";
import { PermissionTip } from "./PermissionTip";
import { ReminderHourRow } from "./ReminderHourRow";
import { usePreferences } from "./usePreferences";

const FIRST_REMINDER_HOUR = 20;

const topicRows: Record<Topic, { title: string; icon: LucideIcon }> = {
  rituals: { title: "Rituals", icon: MessageHeart },
  doodles: { title: "Doodles", icon: Pencil },
  nudges: { title: "Nudges", icon: Heart },
  notes: { title: "Notes", icon: Mail },
  moments: { title: "Photo moments", icon: Camera },
};

export function NotificationSections(): ReactElement {
  const { status, ask } = useNotificationPermission();
  const { mutedTopics, reminderHour, choose, failureOf } = usePreferences();

  function remindAt(hour: number | null): void {
    choose({ setting: "reminder", hour });
    if (hour !== null) void ask();
  }

  return (
    <>
      <Section title="Notifications">
        {status && status !== "granted" && <PermissionTip status={status} onAsk={ask} />}
        {topicSchema.options.map((topic) => (
          <Outcome key={topic} kind="error" message={failureOf(topic)}>
            <SwitchRow
              {...topicRows[topic]}
              value={!mutedTopics.includes(topic)}
              onChange={(on) => choose({ setting: topic, on })}
            />
          </Outcome>
        ))}
      </Section>
      <Section footnote="Once a day on your phone, unless you’ve played.">
        <Outcome kind="error" message={failureOf("reminder")}>
          <SwitchRow
            icon={AlarmClock}
            title="Daily reminder"
            value={reminderHour !== null}
            onChange={(on) => remindAt(on ? FIRST_REMINDER_HOUR : null)}
          />
        </Outcome>
        {reminderHour !== null && <ReminderHourRow hour={reminderHour} onChange={remindAt} />}
      </Section>
    </>
  );
}
