import { limits } from "@windowsill/shared/limits";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { ImagePickerAsset } from "expo-image-picker";
import { fitWithin } from "../lib/fitWithin";
import type { LocalImage } from "../ports/images";

const MAY_BE_TRANSPARENT = /png|webp|gif|avif/;

/** Always re-encodes, which turns HEIC into something the server reads and drops the GPS tags. */
export async function savePhoto(
  { uri, mimeType }: ImagePickerAsset,
  quality: number,
): Promise<LocalImage> {
  const edit = ImageManipulator.manipulate(uri);
  // Unlike the picker's, this size is of the photo once it is upright.
  const upright = await edit.renderAsync();
  const resized = await edit.resize(fitWithin(limits.photoSide, upright)).renderAsync();
  // The manipulator can't fill a background on phones, and Android's JPEGs turn transparency black.
  const format = MAY_BE_TRANSPARENT.test(mimeType ?? "") ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await resized.saveAsync({ format, compress: quality });
  for (const held of [edit, upright, resized]) held.release();
  return { uri: saved.uri, type: `image/${format}` };
}
