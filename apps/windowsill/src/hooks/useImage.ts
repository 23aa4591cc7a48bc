import { skipToken, useQuery } from "@tanstack/react-query";
import { IMAGE_READ } from "../state/imageCache";
import type { StoredEntry } from "../sync/sends";
import { useAccount } from "./useAccount";

export type ImageSource = string | StoredEntry["image"] | null;

/** A URI that `Image` can show, for an `imageUrl` of the server or an outbox entry's `image`. */
export function useImage(source: ImageSource): { uri: string | undefined; failed: boolean } {
  const { images, outbox } = useAccount();
  const { data, errorUpdateCount } = useQuery({
    queryKey: [IMAGE_READ, source],
    queryFn: source
      ? () =>
          typeof source === "string" ? images.uriFor(source) : outbox.images.uriOf(source.name)
      : skipToken,
  });
  return { uri: data ?? undefined, failed: data === null || (!data && errorUpdateCount > 0) };
}
