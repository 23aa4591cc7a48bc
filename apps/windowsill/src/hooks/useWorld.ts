import { useLocalSearchParams } from "expo-router";
import { useAccount } from "./useAccount";
import { useHome, useMe } from "./useRead";

export interface World {
  /** For queries and links. Undefined for the present world. */
  coupleId: string | undefined;
  readOnly: boolean;
  partnerName: string;
}

/** The world that a route shows: a closed one if it has a `coupleId`, or else the present one. */
export function useWorld(id?: string): World {
  const params = useLocalSearchParams<{ coupleId?: string }>();
  const present = useAccount().coupleId;
  const { pastWorlds } = useMe();
  const home = useHome().data;
  const coupleId = id ?? params.coupleId;

  if (!coupleId || coupleId === present) {
    const partnerName = home?.partner.name ?? "your partner";
    return { coupleId: undefined, readOnly: present === null, partnerName };
  }
  const closed = pastWorlds.find((world) => world.id === coupleId);
  return { coupleId, readOnly: true, partnerName: closed?.partnerName ?? "Former partner" };
}
