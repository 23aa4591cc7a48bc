import { accountApi } from "@windowsill/shared/account";
import { readAccount, updateAccount } from "../services/account";
import { type Route, route } from "./route";

export const accountRoutes: Route[] = [
  route(accountApi.me, readAccount),
  route(accountApi.update, (visit, { body }) => updateAccount(visit, body)),
];
