type ImageType = "image/png" | "image/jpeg";

export type LocalImage = { uri: string; type: ImageType };

/** What this platform's FormData takes as a file. */
export type ImagePart = Blob | { uri: string; name: string; type: ImageType };

/** Images on this device, by name: an iPhone moves the app's directory on every update. */
export interface ImageFolder {
  copyIn(name: string, uri: string): Promise<void>;
  write(name: string, bytes: ArrayBuffer): Promise<void>;
  uriOf(name: string): Promise<string | null>;
  partOf(name: string, type: ImageType): Promise<ImagePart | null>;
  names(): Promise<string[]>;
  remove(names: string[]): Promise<void>;
}

/** The system may empty a `cached` folder, but never a `queued` one. */
export type OpenImageFolder = (purpose: "queued" | "cached", userId: string) => ImageFolder;
