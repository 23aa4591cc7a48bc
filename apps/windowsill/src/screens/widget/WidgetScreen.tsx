import { type ReactElement, useState } from "react";
import { Platform } from "react-native";
import { useHome } from "../../hooks/useRead";
import { Loaded } from "../../shell/Loaded";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { TopBar } from "../../ui/TopBar";
import { NumberedStep } from "./NumberedStep";
import { type Phone, setupSteps } from "./setupSteps";
import { WidgetPreview } from "./WidgetPreview";

const phones: { value: Phone; label: string }[] = [
  { value: "ios", label: "iPhone" },
  { value: "android", label: "Android" },
];

export function WidgetScreen(): ReactElement {
  const home = useHome();
  const [phone, setPhone] = useState<Phone>(Platform.OS === "android" ? "android" : "ios");
  const { steps, footnote } = setupSteps[phone];
  return (
    <Screen title="Widget setup" header={<TopBar title="Widget setup" exit="back" />}>
      {Platform.OS === "web" && (
        <SegmentedControl label="Your phone" options={phones} value={phone} onChange={setPhone} />
      )}
      <Loaded query={home}>{(data) => <WidgetPreview home={data} phone={phone} />}</Loaded>
      <Section title="How to add it" footnote={footnote}>
        {steps.map((text, index) => (
          <NumberedStep key={text} number={index + 1} text={text} />
        ))}
      </Section>
    </Screen>
  );
}
