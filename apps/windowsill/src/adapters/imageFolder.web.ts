import { createStore, delMany, get, keys, set } from "idb-keyval";
import type { OpenImageFolder } from "../ports/images";

// Bytes are stored rather than Blobs, which Safari's private windows refuse.
export const openImageFolder: OpenImageFolder = (purpose, userId) => {
  const store = createStore(`windowsill.${purpose}-images.${userId}`, "images");
  const objectUrls = new Map<string, string>();

  return {
    copyIn: async (name, uri) => set(name, await (await fetch(uri)).arrayBuffer(), store),
    write: (name, bytes) => set(name, bytes, store),
    async uriOf(name) {
      const bytes = await get<ArrayBuffer>(name, store);
      if (!bytes) return null;
      const url = objectUrls.get(name) ?? URL.createObjectURL(new Blob([bytes]));
      objectUrls.set(name, url);
      return url;
    },
    async partOf(name, type) {
      const bytes = await get<ArrayBuffer>(name, store);
      return bytes ? new File([bytes], name, { type }) : null;
    },
    names: () => keys<string>(store),
    async remove(names) {
      await delMany(names, store);
      for (const name of names) {
        URL.revokeObjectURL(objectUrls.get(name) ?? "");
        objectUrls.delete(name);
      }
    },
  };
};
