import { limits } from "@windowsill/shared/limits";
import type { ImagePickerAsset } from "expo-image-picker";
import { fitWithin } from "../lib/fitWithin";
import type { LocalImage } from "../ports/images";
import { loadImage, paint } from "./browserCanvas";

export async function savePhoto({ uri }: ImagePickerAsset, quality: number): Promise<LocalImage> {
  const image = await loadImage(uri);
  const canvas = paint(image, fitWithin(limits.photoSide, image), "white");
  URL.revokeObjectURL(uri);
  return { uri: canvas.toDataURL("image/jpeg", quality), type: "image/jpeg" };
}
