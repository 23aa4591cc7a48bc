import type { Moment } from "@windowsill/shared/moments";
import type { ReactElement } from "react";
import { NoPhoto } from "./NoPhoto";
import { PhotoFrame, SideBySide } from "./PhotoFrame";
import { PostedPhoto, type ShownPhoto } from "./PostedPhoto";

type Props = Pick<Moment, "mine" | "theirs"> & {
  partnerName: string;
  loose?: boolean;
  /** Makes each photo a button. Leave it out inside a card that can itself be pressed. */
  onOpen?: (photo: ShownPhoto) => void;
};

const removed = <NoPhoto message="Photo removed" />;

export function PhotoPair({ mine, theirs, partnerName, loose, onOpen }: Props): ReactElement {
  return (
    <SideBySide>
      <PhotoFrame name="You" tone="wax" loose={loose}>
        {mine ? <PostedPhoto {...mine} label="Your photo" onOpen={onOpen} /> : removed}
      </PhotoFrame>
      <PhotoFrame name={partnerName} tone="dusk" loose={loose}>
        {theirs ? (
          <PostedPhoto {...theirs} label={`${partnerName}’s photo`} onOpen={onOpen} />
        ) : (
          removed
        )}
      </PhotoFrame>
    </SideBySide>
  );
}
