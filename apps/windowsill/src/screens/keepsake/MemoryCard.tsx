import { bloomTitle, stageStart } from "@windowsill/shared/plant";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { World } from "../../hooks/useWorld";
import { counted } from "../../lib/counted";
import { Card } from "../../ui/Card";
import { Plant } from "../../ui/drawings/Plant";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { promptOf } from "../moments/momentView";
import { PhotoPair } from "../moments/PhotoPair";
import { Captioned } from "./Captioned";
import { kindIcons } from "./kindIcons";
import type { MemoryRow } from "./memoryRows";
import { NoteMemory } from "./NoteMemory";
import { RitualMemory } from "./RitualMemory";

type Props = Pick<MemoryRow, "memory" | "isMatch"> & Pick<World, "coupleId" | "partnerName">;

function BloomMemory({ generation, days }: { generation: number; days: number }): ReactElement {
  const plant = (
    <View style={styles.plant}>
      <Plant growth={stageStart.bloom} generation={generation} size={104} />
    </View>
  );
  const caption = `Grown together in ${counted(days, "day")}`;
  return (
    <Card tone="leaf" style={styles.bloom}>
      <Captioned drawing={plant} title={bloomTitle(generation)} caption={caption} />
    </Card>
  );
}

function MilestoneMemory({ title }: { title: string }): ReactElement {
  const sparkle = (
    <View style={styles.sparkle}>
      <Icon icon={kindIcons.milestone} size={30} tone="leaf" />
    </View>
  );
  return (
    <Card tone="leaf">
      <Captioned drawing={sparkle} eyebrow="Milestone" title={title} />
    </Card>
  );
}

export function MemoryCard({ memory, isMatch, coupleId, partnerName }: Props): ReactElement {
  const open = (pathname: string) => (): void => router.push({ pathname, params: { coupleId } });
  switch (memory.kind) {
    case "ritual":
      return (
        <Card onPress={open(`/reveal/${memory.ritualId}`)}>
          <RitualMemory ritual={memory} isMatch={isMatch} partnerName={partnerName} />
        </Card>
      );
    case "photo":
      return (
        <Card onPress={open(`/moments/${memory.momentId}`)}>
          <Text variant="heading" userText>
            {promptOf(memory)}
          </Text>
          <PhotoPair mine={memory.mine} theirs={memory.theirs} partnerName={partnerName} />
        </Card>
      );
    case "note":
      return <NoteMemory body={memory.body} fromMe={memory.fromMe} partnerName={partnerName} />;
    case "bloom":
      return <BloomMemory generation={memory.generation} days={memory.days} />;
    case "milestone":
      return <MilestoneMemory title={memory.title} />;
  }
}

const styles = StyleSheet.create({
  bloom: { paddingVertical: space.md },
  plant: { paddingHorizontal: space.lg },
  sparkle: { padding: 6 },
});
