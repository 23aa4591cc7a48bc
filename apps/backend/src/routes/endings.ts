import { accountApi } from "@windowsill/shared/account";
import { pairingApi } from "@windowsill/shared/pairing";
import { eraseAccount } from "../services/erasure";
import { leaveWorld } from "../services/leaving";
import { type Route, route } from "./route";

export const endingRoutes: Route[] = [
  route(pairingApi.leave, leaveWorld),
  route(accountApi.erase, eraseAccount),
];
