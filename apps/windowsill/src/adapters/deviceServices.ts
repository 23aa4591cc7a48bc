import Constants from "expo-constants";
import type { Client } from "../api/client";
import { refreshInBackground } from "../device/backgroundRefresh";
import type { CrashReporter } from "../ports/crashes";
import type { DeviceServices } from "../ports/device";
import { runPeriodically } from "./backgroundTask";
import { headlessClient } from "./headlessClient";
import { startNotifier } from "./notifee";
import { clearPhotoCopies } from "./photoCopies";
import { tokenVault } from "./tokenVault";
import { startWidget } from "./widget/widgetHost";

function startCrashReports(): CrashReporter | undefined {
  if (!Constants.expoConfig?.extra?.crashReports) return undefined;
  // Loaded only here, as a build without Firebase's config files has none of its native code.
  const crashlytics: typeof import("./crashlytics") = require("./crashlytics");
  return crashlytics.startCrashlytics();
}

/** Call it as the bundle loads: the system also starts the app with no screen, for these alone. */
export function startDeviceServices(apiUrl: string): DeviceServices {
  const crashes = startCrashReports();
  const notifier = startNotifier();
  const widget = startWidget(apiUrl);
  const clientFor = (token: string): Client => headlessClient(apiUrl, token);
  const refresh = (): Promise<void> =>
    refreshInBackground({ vault: tokenVault, clientFor, notifier, widget });
  runPeriodically(refresh).catch((error: unknown) => crashes?.report(error));
  return { notifier, widget, crashes, clearPhotoCopies };
}
