import Camera from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import type { Denied } from "../../adapters/photoPicker";
import type { LocalImage } from "../../ports/images";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { usePhotoPicker } from "./usePhotoPicker";

function howToEnable({ camera, photos }: Denied): string | undefined {
  const switches = [camera && "Camera", photos && "Photos"].filter(Boolean).join(" and ");
  if (!switches) return undefined;
  const steps = Platform.OS === "android" ? "choose Permissions and allow" : "turn on";
  return `${switches} access is off for Windowsill. In Settings, ${steps} ${switches}.`;
}

export function PhotoButtons({
  onPicked,
}: {
  onPicked: (photo: LocalImage) => void;
}): ReactElement {
  const { pick, busyWith, denied, openSettings, error } = usePhotoPicker(onPicked);
  const help = howToEnable(denied);
  return (
    <>
      {help && <Notice message={help} action={{ label: "Open Settings", onPress: openSettings }} />}
      {error && <Notice kind="error" message={error} />}
      <Button
        icon={Camera}
        label="Take a photo"
        disabled={denied.camera}
        busy={busyWith === "camera"}
        onPress={() => pick("camera")}
      />
      <Button
        variant="secondary"
        icon={ImageIcon}
        label="Choose a photo"
        disabled={denied.photos}
        busy={busyWith === "photos"}
        onPress={() => pick("photos")}
      />
    </>
  );
}
