import type { BillingService } from "./billing";
import type { DeviceServices } from "./device";
import type { PushService } from "./push";

/** What an entry point hands to the app. */
export interface AppServices extends DeviceServices {
  apiUrl: string;
  push?: PushService;
  billing?: BillingService;
}
