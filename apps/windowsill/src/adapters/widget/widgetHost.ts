import { ExtensionStorage } from "@bacons/apple-targets";
import type { WidgetHost } from "../../ports/widget";
import { appGroup, deleteLink, readOwner, writeLink } from "./storedLink";

/** On iOS the widget is a program of its own, in targets/widget. */
export function startWidget(apiUrl: string): WidgetHost {
  return {
    owner: readOwner,
    link: (link) => writeLink({ ...link, apiUrl }),
    reload: async () => ExtensionStorage.reloadWidget(),
    async unlink() {
      await deleteLink();
      new ExtensionStorage(appGroup).remove("lastFace");
      ExtensionStorage.reloadWidget();
    },
  };
}
