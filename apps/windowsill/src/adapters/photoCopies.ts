import { Directory, Paths } from "expo-file-system";

/** Deletes what the picker and the resizer leave in the cache, which can still hold GPS tags. */
export async function clearPhotoCopies(): Promise<void> {
  for (const name of ["ImagePicker", "ImageManipulator"]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
