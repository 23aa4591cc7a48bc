import type { CrashReporter } from "./crashes";
import type { Notifier } from "./notifier";
import type { WidgetHost } from "./widget";

/** What the platform itself provides. A service that it has no form of is left out. */
export interface DeviceServices {
  notifier?: Notifier;
  widget?: WidgetHost;
  crashes?: CrashReporter;
  clearPhotoCopies?: () => Promise<void>;
}
