import type { Home } from "@windowsill/shared/home";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useNow } from "../../hooks/useNow";
import { useHome } from "../../hooks/useRead";
import { Loaded } from "../../shell/Loaded";
import { Screen } from "../../ui/Screen";
import { space } from "../../ui/theme";
import { UnsentNotice } from "../unsent/UnsentNotice";
import { EarlierRitual } from "./EarlierRitual";
import { HomeHeading } from "./HomeHeading";
import { LatestDoodle } from "./LatestDoodle";
import { RitualCard } from "./RitualCard";
import { Shortcuts } from "./Shortcuts";
import { Sill } from "./Sill";
import { WaitingGifts } from "./WaitingGifts";

function Today({ home }: { home: Home }): ReactElement {
  const now = useNow();
  return (
    <>
      <HomeHeading home={home} now={now} />
      <Sill home={home} now={now} />
      <RitualCard home={home} now={now} />
      <UnsentNotice />
      <WaitingGifts home={home} now={now} />
      <Shortcuts home={home} />
      <LatestDoodle home={home} now={now} />
      <EarlierRitual earlier={home.earlier} />
    </>
  );
}

export function HomeScreen(): ReactElement {
  return (
    <Screen title="Home" style={styles.body}>
      <Loaded query={useHome()}>{(home) => <Today home={home} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10, paddingTop: space.lg, paddingBottom: space.sm },
});
