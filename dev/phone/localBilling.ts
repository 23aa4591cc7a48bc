import type { BillingService } from "../../apps/windowsill/src/ports/billing";

export const localBilling: BillingService = { restore: async () => [] };
