import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";
import type { Petals } from "./petals";

export function Bud({ petals }: { petals: Petals }): ReactElement {
  return (
    <G>
      <Path d="M0 1C-13-5-9-22 0-31C9-22 13-5 0 1Z" fill={petals.inner} />
      <Path d="M0 1C15-2 14-17 6-27C-2-19-6-8 0 1Z" fill={petals.deep} />
      <Path d="M0 1C-15-2-14-17-6-27C3-19 7-7 0 1Z" fill={petals.outer} />
      <Path
        d="M0 4C-8 3-12-3-12-10C-7-8-4-6-3-4L0-10L3-4C4-6 7-8 12-10C12-3 8 3 0 4Z"
        fill="#4E8C5A"
      />
    </G>
  );
}
