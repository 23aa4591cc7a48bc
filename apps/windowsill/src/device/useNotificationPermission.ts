import { useQuery } from "@tanstack/react-query";
import { useServices } from "../hooks/useServices";
import { askOnce, type NotificationPermission, readPermission } from "./permission";
import { useChores } from "./useChores";

type Permission = {
  /** Undefined until the system has answered. */
  status: NotificationPermission | undefined;
  /** Asks unless this device has asked before. On a yes, `usePush` registers the device. */
  ask: () => Promise<void>;
};

export function useNotificationPermission(): Permission {
  const services = useServices();
  const quietly = useChores();
  const { data: status, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => readPermission(services),
    // It may have been changed in the phone's settings.
    refetchOnWindowFocus: "always",
  });
  return { status, ask: () => quietly(askOnce(services).then(() => refetch())) };
}
