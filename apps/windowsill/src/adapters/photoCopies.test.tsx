import { File, Paths } from "expo-file-system";
import { clearPhotoCopies } from "./photoCopies";

test("the picker's copies are deleted, and the rest of the cache stays", async () => {
  const files = ["ImagePicker", "fonts"].map((folder) => new File(Paths.cache, folder, "a.jpg"));
  for (const file of files) file.create({ intermediates: true });
  await clearPhotoCopies();
  expect(files.map((file) => file.exists)).toEqual([false, true]);
});
