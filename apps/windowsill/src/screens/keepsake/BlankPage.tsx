import { stageStart } from "@windowsill/shared/plant";
import type { ReactElement } from "react";
import { Plant } from "../../ui/drawings/Plant";
import { EmptyState } from "../../ui/EmptyState";

export function BlankPage({ message }: { message: string }): ReactElement {
  const plant = <Plant growth={stageStart.bud} generation={1} size={140} />;
  return <EmptyState drawing={plant} title="A blank page" message={message} />;
}
