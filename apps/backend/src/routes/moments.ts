import { momentsApi } from "@windowsill/shared/moments";
import { readUpload } from "../middleware/upload";
import { listMoments, readMoment, startMoment } from "../services/moments";
import { postPhoto, readPhoto, removePhoto } from "../services/photos";
import { type Route, route } from "./route";

export const momentRoutes: Route[] = [
  route(momentsApi.start, (send, { body }) => startMoment(send, body.prompt)),
  route(momentsApi.list, (visit, { query }) => listMoments(visit, query)),
  route(momentsApi.read, (visit, { id }) => readMoment(visit, id)),
  route(momentsApi.postPhoto, (send, { id, c }) => postPhoto(send, id, () => readUpload(c))),
  route(momentsApi.removePhoto, (visit, { id }) => removePhoto(visit, id)),
  route(momentsApi.image, async (visit, { id }) => ({
    type: "image/jpeg" as const,
    bytes: await readPhoto(visit, id),
  })),
];
