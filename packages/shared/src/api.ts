import { z } from "zod";
import { accountApi } from "./account";
import { datesApi } from "./dates";
import { doodlesApi } from "./doodles";
import type { Endpoints } from "./endpoint";
import { homeApi } from "./home";
import { keepsakeApi } from "./keepsake";
import { momentsApi } from "./moments";
import { notesApi } from "./notes";
import { nudgesApi } from "./nudges";
import { pairingApi } from "./pairing";
import { ritualsApi } from "./rituals";
import { signInApi } from "./signIn";
import { widgetApi } from "./widget";

export const healthApi = {
  check: {
    method: "GET",
    path: "/health",
    summary: "Check that the server and its database answer",
    token: "none",
    response: z.object({ status: z.literal("ok") }),
  },
} as const satisfies Endpoints;

/** Every route, by the heading that it has in the reference. */
export const wholeApi: Record<string, Endpoints> = {
  "Sign-in": signInApi,
  Account: accountApi,
  Pairing: pairingApi,
  Home: homeApi,
  Rituals: ritualsApi,
  Doodles: doodlesApi,
  Widget: widgetApi,
  Nudges: nudgesApi,
  Notes: notesApi,
  Moments: momentsApi,
  Keepsake: keepsakeApi,
  Dates: datesApi,
  Health: healthApi,
};
