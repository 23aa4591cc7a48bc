import { QueryClientProvider } from "@tanstack/react-query";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { AccountContext } from "../hooks/useAccount";
import { useOffline } from "../hooks/useConnection";
import type { Account } from "../state/account";
import { ownerKey } from "../state/owner";
import { Banner } from "../ui/Banner";
import { ScreenBannerContext } from "../ui/Screen";

function OfflineBanner(): ReactNode {
  return useOffline() && <Banner icon={CloudOff} message="Offline — showing saved" />;
}

const banner = <OfflineBanner />;

type Props = { account: Account | undefined; children: ReactNode };

/** Its children start afresh with each account, so no screen carries one's state into the next. */
export function AccountScope({ account, children }: Props): ReactNode {
  if (!account) return children;
  return (
    <AccountContext key={ownerKey(account)} value={account}>
      <QueryClientProvider client={account.queries}>
        <ScreenBannerContext value={banner}>{children}</ScreenBannerContext>
      </QueryClientProvider>
    </AccountContext>
  );
}
