import { accountApi } from "@windowsill/shared/account";
import { readAccount, updateAccount } from "../services/account";
import { setPassword } from "../services/passwords";
import { listSessions, setPushToken, signOut, signOutElsewhere } from "../services/sessions";
import { type Route, route } from "./route";

export const accountRoutes: Route[] = [
  route(accountApi.me, readAccount),
  route(accountApi.update, (visit, { body }) => updateAccount(visit, body)),
  route(accountApi.setPassword, (visit, { body }) => setPassword(visit, body.password)),
  route(accountApi.devices, listSessions),
  route(accountApi.signOut, signOut),
  route(accountApi.signOutElsewhere, signOutElsewhere),
  route(accountApi.setPushToken, (visit, { body }) => setPushToken(visit, body.pushToken)),
];
