import { keepsakeApi } from "@windowsill/shared/keepsake";
import type { ReactElement } from "react";
import { usePages } from "../../hooks/useRead";
import { PagedList } from "../../shell/PagedList";
import { PeriodCard } from "./PeriodCard";
import { spanTitle, weekName } from "./periodWords";
import { useKeepsakeDay } from "./useKeepsakeDay";

type Props = { coupleId: string | undefined; empty: ReactElement };

export function Weeks({ coupleId, empty }: Props): ReactElement {
  const weeks = usePages(keepsakeApi.weeks, { query: { coupleId } });
  const today = useKeepsakeDay();
  return (
    <PagedList
      query={weeks}
      itemsOf={(pages) => pages.flatMap((page) => page.weeks)}
      keyOf={({ week }) => week}
      empty={empty}
      renderItem={(week) => (
        <PeriodCard
          period={week}
          eyebrow={weekName(week, today)}
          title={spanTitle(week, today)}
          coupleId={coupleId}
        />
      )}
    />
  );
}
