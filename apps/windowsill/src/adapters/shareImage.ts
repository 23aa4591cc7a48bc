import { shareAsync } from "expo-sharing";
import type { LocalImage } from "../ports/images";

export function shareImage({ uri, type }: LocalImage): Promise<void> {
  return shareAsync(uri, { mimeType: type });
}
