import { signInApi } from "@windowsill/shared/signIn";
import { readNetwork } from "../middleware/network";
import { issueAppleNonce, signInWithApple } from "../services/appleSignIn";
import { signInWithPassword } from "../services/passwords";
import { sendCode, signInWithCode } from "../services/signInCodes";
import { bareRoute, type Route } from "./route";

export const signInRoutes: Route[] = [
  bareRoute(signInApi.sendCode, (deps, { body, c }) =>
    sendCode(deps, body.email, readNetwork(deps, c)),
  ),
  bareRoute(signInApi.withCode, (deps, { body, c }) =>
    signInWithCode(deps, body, readNetwork(deps, c)),
  ),
  bareRoute(signInApi.withPassword, (deps, { body, c }) =>
    signInWithPassword(deps, body, readNetwork(deps, c)),
  ),
  bareRoute(signInApi.appleNonce, (deps, { c }) => issueAppleNonce(deps, readNetwork(deps, c))),
  bareRoute(signInApi.withApple, (deps, { body }) => signInWithApple(deps, body)),
];
