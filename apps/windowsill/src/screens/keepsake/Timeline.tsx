import { keepsakeApi } from "@windowsill/shared/keepsake";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePages } from "../../hooks/useRead";
import type { World } from "../../hooks/useWorld";
import { PagedList } from "../../shell/PagedList";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { MemoryCard } from "./MemoryCard";
import { dayHeading, memoryRows } from "./memoryRows";
import type { Span } from "./periodWords";
import { useKeepsakeDay } from "./useKeepsakeDay";

type Props = { world: World; span?: Span; header?: ReactElement; empty: ReactElement };

// Each page that arrives would otherwise draw every card above it again.
const SteadyCard = memo(MemoryCard);

export function Timeline({ world, span, header, empty }: Props): ReactElement {
  const { coupleId, partnerName } = world;
  const memories = usePages(keepsakeApi.memories, { query: { coupleId, ...span } });
  const today = useKeepsakeDay();
  return (
    <PagedList
      query={memories}
      itemsOf={(pages) => memoryRows(pages.flatMap((page) => page.entries))}
      keyOf={({ memory }) => memory.id}
      header={header}
      empty={empty}
      renderItem={({ memory, startsDay, isMatch }) => (
        <View>
          {startsDay && (
            <Text variant="eyebrow" tone="softInk" heading={2} style={styles.day}>
              {dayHeading(memory.day, today)}
            </Text>
          )}
          <SteadyCard {...{ memory, isMatch, coupleId, partnerName }} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ day: { marginTop: space.xs, marginBottom: space.md } });
