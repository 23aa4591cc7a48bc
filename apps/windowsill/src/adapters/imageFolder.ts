import { Directory, File, Paths } from "expo-file-system";
import type { OpenImageFolder } from "../ports/images";

export const openImageFolder: OpenImageFolder = (purpose, userId) => {
  const root = purpose === "queued" ? Paths.document : Paths.cache;
  const folder = new Directory(root, `${purpose}-images`, userId);

  function place(name: string): File {
    folder.create({ intermediates: true, idempotent: true });
    return new File(folder, name);
  }

  function find(name: string): File | null {
    const file = new File(folder, name);
    return file.exists ? file : null;
  }

  return {
    copyIn: async (name, uri) => new File(uri).copy(place(name)),
    write: async (name, bytes) => place(name).write(new Uint8Array(bytes)),
    uriOf: async (name) => find(name)?.uri ?? null,
    async partOf(name, type) {
      const file = find(name);
      return file && { uri: file.uri, name, type };
    },
    names: async () => (folder.exists ? folder.list().map((file) => file.name) : []),
    async remove(names) {
      for (const name of names) find(name)?.delete();
    },
  };
};
