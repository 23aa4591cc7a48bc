import { useAccount } from "../../hooks/useAccount";
import { useHome } from "../../hooks/useRead";
import { localDayOf } from "../../lib/when";

/** The couple's day, or the viewer's own while they are unpaired. */
export function useKeepsakeDay(): string {
  const { clock } = useAccount();
  return useHome().data?.ritual.day ?? localDayOf(clock.now());
}
