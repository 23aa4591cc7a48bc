import type { Home } from "@windowsill/shared/home";
import { router } from "expo-router";
import MoonStar from "lucide-react-native/icons/moon-star";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { useAccount } from "../../hooks/useAccount";
import { useHome } from "../../hooks/useRead";
import { deviceZone } from "../../lib/deviceZone";
import { ListRow } from "../../ui/ListRow";
import { Section } from "../../ui/Section";
import { MidnightSheet } from "./MidnightSheet";
import { midnightsFor } from "./midnights";
import { SheetRow } from "./SheetRow";

function MidnightRow({ home }: { home: Home }): ReactElement {
  const midnights = midnightsFor(home, deviceZone(), useAccount().clock.now());
  const present = midnights.find(({ chosen }) => chosen);
  const row = { icon: MoonStar, title: "Our day starts at" };
  if (midnights.length === 1) return <ListRow {...row} detail={present?.title} />;
  return (
    <SheetRow
      {...row}
      detail={present && `${present.title}\n${present.detail}`}
      sheet={(close) => (
        <MidnightSheet midnights={midnights} present={home.timezone} onClose={close} />
      )}
    />
  );
}

export function WorldSection(): ReactElement {
  const home = useHome().data;
  return (
    <Section title="Your world">
      {home && <MidnightRow home={home} />}
      <ListRow
        icon={Smartphone}
        title="Widget setup"
        detail="Doodles on your lock screen"
        onPress={() => router.push("/widget")}
      />
    </Section>
  );
}
