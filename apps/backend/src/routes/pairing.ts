import { pairingApi } from "@windowsill/shared/pairing";
import { setCoupleZone } from "../services/coupleZone";
import { joinWorld, renewInvite, startWorld } from "../services/pairing";
import { type Route, route } from "./route";

export const pairingRoutes: Route[] = [
  route(pairingApi.start, (visit, { body }) => startWorld(visit, body)),
  route(pairingApi.renewCode, renewInvite),
  route(pairingApi.join, (visit, { body }) => joinWorld(visit, body)),
  route(pairingApi.setTimezone, (visit, { body }) => setCoupleZone(visit, body.timezone)),
];
