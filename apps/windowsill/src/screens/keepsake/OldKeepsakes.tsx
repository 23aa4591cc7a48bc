import { router } from "expo-router";
import BookHeart from "lucide-react-native/icons/book-heart";
import type { ReactNode } from "react";
import { useMe } from "../../hooks/useRead";
import { ListRow } from "../../ui/ListRow";
import { Section } from "../../ui/Section";
import { daysOfWorld, nameOfWorld } from "./pastWorld";

export function OldKeepsakes({ footnote }: { footnote?: string }): ReactNode {
  const { pastWorlds } = useMe();
  if (pastWorlds.length === 0) return null;
  return (
    <Section title="Old keepsakes" footnote={footnote}>
      {pastWorlds.map((world) => (
        <ListRow
          key={world.id}
          icon={BookHeart}
          title={nameOfWorld(world)}
          detail={daysOfWorld(world)}
          onPress={() => router.push(`/world/${world.id}`)}
        />
      ))}
    </Section>
  );
}
