import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { shareImage } from "../../adapters/shareImage";
import { useImage } from "../../hooks/useImage";
import { useTask } from "../../hooks/useTask";
import type { Entry } from "../../sync/sends";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";

/** A photo taken in the app exists nowhere else. */
export function KeepPhoto({ image }: Pick<Entry, "image">): ReactNode {
  const { uri } = useImage(image);
  const share = useTask(shareImage);
  if (!image || !uri) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon={Share}
        label="Save or share"
        onPress={() => share.run({ uri, type: image.type })}
      />
      {share.error && <Notice kind="error" message={share.error} />}
    </>
  );
}
