import type { Moment } from "@windowsill/shared/moments";
import Camera from "lucide-react-native/icons/camera";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import type { ImageSource } from "../../hooks/useImage";
import { Seal } from "../../ui/drawings/Seal";
import { Icon } from "../../ui/Icon";
import { NoPhoto } from "./NoPhoto";
import { Photo } from "./Photo";
import { PhotoFrame, SideBySide } from "./PhotoFrame";
import { PhotoPair } from "./PhotoPair";
import { PostedPhoto, type ShownPhoto } from "./PostedPhoto";

type Props = {
  moment: Moment;
  partnerName: string;
  /** Your photo, while it is still in the outbox. */
  queued?: ImageSource;
  loose?: boolean;
  onOpen?: (photo: ShownPhoto) => void;
};

export function MomentPhotos({ moment, partnerName, queued, loose, onOpen }: Props): ReactNode {
  const { state, mine, theirs, partnerPosted } = moment;
  if (state === "revealed") return <PhotoPair {...{ mine, theirs, partnerName, loose, onOpen }} />;

  const posted = mine && <PostedPhoto {...mine} label="Your photo" onOpen={onOpen} />;
  if (state === "expired") {
    return (
      posted && (
        <SideBySide>
          <PhotoFrame name="Only you" tone="wax" alone loose={loose}>
            {posted}
          </PhotoFrame>
        </SideBySide>
      )
    );
  }

  const unposted = queued ? (
    <Photo source={queued} label="Your photo, not sent yet" />
  ) : (
    <NoPhoto message="Room for yours">
      <Icon icon={Camera} size={30} tone="wax" />
    </NoPhoto>
  );
  return (
    <SideBySide>
      <PhotoFrame name="You" tone="wax" loose={loose}>
        {posted ?? unposted}
      </PhotoFrame>
      <PhotoFrame name={partnerName} tone="dusk" loose={loose}>
        <NoPhoto message={partnerPosted ? "Sealed and waiting" : "Waiting"}>
          {partnerPosted ? <Seal size={60} /> : <Icon icon={Hourglass} size={30} tone="dusk" />}
        </NoPhoto>
      </PhotoFrame>
    </SideBySide>
  );
}
