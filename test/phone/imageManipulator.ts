import { File, Paths } from "expo-file-system";

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

/** What was saved in this test: `{ from, format, width, height }`. */
export const savedImages = [];

beforeEach(() => {
  savedImages.length = 0;
});

/** Stands in for expo-image-manipulator. Whatever it opens is 3024 × 4032 once upright. */
export const ImageManipulator = {
  manipulate(from) {
    let size = { width: 3024, height: 4032 };
    async function saveAsync({ format }) {
      const file = new File(Paths.cache, `edited.${format}`);
      file.write("pixels");
      savedImages.push({ from, format, ...size });
      return { uri: file.uri, ...size };
    }
    return {
      resize(to) {
        size = to;
        return this;
      },
      renderAsync: async () => ({ ...size, saveAsync, release() {} }),
      release() {},
    };
  },
};
