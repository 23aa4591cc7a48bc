import { pairingApi } from "@windowsill/shared/pairing";
import { readNetwork } from "../middleware/network";
import { setCoupleZone } from "../services/coupleZone";
import { limitGuesses } from "../services/guesses";
import { renewInvite, startWorld } from "../services/invites";
import { joinWorld } from "../services/joining";
import { type Route, route } from "./route";

export const pairingRoutes: Route[] = [
  route(pairingApi.start, (visit, { body }) => startWorld(visit, body)),
  route(pairingApi.renewCode, renewInvite),
  route(pairingApi.join, (visit, { body, c }) => {
    const guesser = { subject: visit.userId, network: readNetwork(visit.deps, c) };
    return limitGuesses(visit.deps, "invite", guesser, () => joinWorld(visit, body));
  }),
  route(pairingApi.setTimezone, (visit, { body }) => setCoupleZone(visit, body.timezone)),
];
