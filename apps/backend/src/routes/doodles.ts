import { doodlesApi } from "@windowsill/shared/doodles";
import { readUpload } from "../middleware/upload";
import { listDoodles, readDoodleImage, removeDoodle, sendDoodle } from "../services/doodles";
import { type Route, route } from "./route";

export const doodleRoutes: Route[] = [
  route(doodlesApi.send, (send, { c }) => sendDoodle(send, () => readUpload(c))),
  route(doodlesApi.list, (visit, { query }) => listDoodles(visit, query)),
  route(doodlesApi.image, async (visit, { id }) => ({
    type: "image/png" as const,
    bytes: await readDoodleImage(visit, id),
  })),
  route(doodlesApi.remove, (visit, { id }) => removeDoodle(visit, id)),
];
