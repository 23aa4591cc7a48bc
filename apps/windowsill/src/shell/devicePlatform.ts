import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomValues } from "expo-crypto";
import { openImageFolder } from "../adapters/imageFolder";
import { deviceZone } from "../lib/deviceZone";
import type { AppServices } from "../ports/services";
import type { Platform } from "../state/account";

// Browsers offer randomUUID only over HTTPS.
function newKey(): string {
  const bytes = getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

export function devicePlatform({ apiUrl, crashes }: AppServices): Platform {
  return {
    apiUrl,
    // Expo's fetch refuses the `{ uri }` parts with which a phone uploads a file.
    transport: { adapter: "xhr" },
    connect: (url) => new WebSocket(url),
    storage: AsyncStorage,
    openImageFolder,
    newKey,
    timeZone: deviceZone,
    report: (error) => crashes?.report(error),
  };
}
