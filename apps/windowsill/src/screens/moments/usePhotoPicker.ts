import { useEffect, useState } from "react";
import { Linking } from "react-native";
import { type Denied, findDenied, type PhotoSource, pickPhoto } from "../../adapters/photoPicker";
import { useTask } from "../../hooks/useTask";
import type { LocalImage } from "../../ports/images";

interface PhotoPicker {
  pick(source: PhotoSource): void;
  busyWith: PhotoSource | undefined;
  denied: Denied;
  openSettings(): void;
  error: string | undefined;
}

const NONE: Denied = { camera: false, photos: false };

const failures = {
  camera: "The camera couldn’t take a photo. Try again, or choose one instead.",
  photos: "That file couldn’t be read as a picture. Try a JPEG or a PNG.",
};

export function usePhotoPicker(onPicked: (photo: LocalImage) => void): PhotoPicker {
  const [denied, setDenied] = useState(NONE);
  const [latest, setLatest] = useState<PhotoSource>("photos");

  const picking = useTask(async (source: PhotoSource) => {
    setLatest(source);
    const picked = await pickPhoto(source);
    if (picked === "denied") setDenied({ ...denied, [source]: true });
    else if (picked !== "cancelled") onPicked(picked);
  });

  useEffect(() => void findDenied().then(setDenied), []);

  return {
    pick: picking.run,
    busyWith: picking.busy ? latest : undefined,
    denied,
    openSettings() {
      // Android's "Ask every time" reads as denied, so only asking again can tell what was chosen.
      setDenied(NONE);
      void Linking.openSettings();
    },
    error: picking.error && failures[latest],
  };
}
