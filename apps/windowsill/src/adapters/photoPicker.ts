import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Platform } from "react-native";
import type { LocalImage } from "../ports/images";
import { savePhoto } from "./photoFile";

export type PhotoSource = "camera" | "photos";
export type Denied = Record<PhotoSource, boolean>;

const JPEG_QUALITY = 0.88;

function isBlocked({ granted, canAskAgain }: { granted: boolean; canAskAgain: boolean }): boolean {
  return !granted && !canAskAgain;
}

/** What only the phone's settings can turn back on. */
export async function findDenied(): Promise<Denied> {
  return {
    camera: isBlocked(await getCameraPermissionsAsync()),
    // The Android app declares no storage permission, and its system picker needs none.
    photos: Platform.OS === "ios" && isBlocked(await getMediaLibraryPermissionsAsync()),
  };
}

export async function pickPhoto(source: PhotoSource): Promise<LocalImage | "denied" | "cancelled"> {
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) return "denied";
  const launch = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  const picked = (await launch({ mediaTypes: "images" })).assets?.[0];
  return picked ? savePhoto(picked, JPEG_QUALITY) : "cancelled";
}
