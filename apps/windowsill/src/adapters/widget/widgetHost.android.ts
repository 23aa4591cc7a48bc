import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetTaskHandlerProps,
} from "react-native-android-widget";
import type { WidgetHost } from "../../ports/widget";
import { drawFace } from "./drawFace";
import { type Face, forgetFace, freshFace, lastFace } from "./face";
import { deleteLink, readOwner, writeLink } from "./storedLink";

const widgetName = "Doodle";

async function handleTask({
  widgetAction,
  widgetInfo,
  renderWidget,
}: WidgetTaskHandlerProps): Promise<void> {
  if (widgetAction === "WIDGET_DELETED") return forgetFace();
  // A new or resized widget would otherwise be blank for as long as the server takes.
  if (widgetAction !== "WIDGET_UPDATE") renderWidget(drawFace(await lastFace(), widgetInfo));
  renderWidget(drawFace(await freshFace(), widgetInfo));
}

function show(face: Face | null): Promise<void> {
  return requestWidgetUpdate({ widgetName, renderWidget: (size) => drawFace(face, size) });
}

export function startWidget(apiUrl: string): WidgetHost {
  registerWidgetTaskHandler(handleTask);
  return {
    owner: readOwner,
    link: (link) => writeLink({ ...link, apiUrl }),
    async reload() {
      const placed = await getWidgetInfo(widgetName);
      if (placed.length > 0) await show(await freshFace());
    },
    async unlink() {
      await deleteLink();
      forgetFace();
      await show(null);
    },
  };
}
