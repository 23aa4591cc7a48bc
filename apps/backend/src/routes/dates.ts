import { datesApi } from "@windowsill/shared/dates";
import { addDate, editDate, listDates, removeDate } from "../services/dates";
import { type Route, route } from "./route";

export const dateRoutes: Route[] = [
  route(datesApi.list, (visit, { query }) => listDates(visit, query.coupleId)),
  route(datesApi.add, (send, { body }) => addDate(send, body)),
  route(datesApi.edit, (visit, { id, body }) => editDate(visit, id, body)),
  route(datesApi.remove, (visit, { id }) => removeDate(visit, id)),
];
