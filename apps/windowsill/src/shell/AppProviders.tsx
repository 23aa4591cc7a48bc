import { focusManager } from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";
import { revocationVault, tokenVault } from "../adapters/tokenVault";
import { ServicesContext } from "../hooks/useServices";
import { SessionContext } from "../hooks/useSession";
import type { AppServices } from "../ports/services";
import { createSession } from "../state/session";
import { devicePlatform } from "./devicePlatform";

type Props = { services: AppServices; children: ReactNode };

export function AppProviders({ services, children }: Props): ReactElement {
  const [session] = useState(() =>
    createSession(devicePlatform(services), tokenVault, revocationVault),
  );

  useEffect(() => {
    void session.resume();
    const network = addNetworkStateListener(() => void session.resume());
    const appState = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
      if (state === "active") void session.resume();
    });
    return () => {
      network.remove();
      appState.remove();
    };
  }, [session]);

  return (
    <ServicesContext value={services}>
      <SessionContext value={session}>{children}</SessionContext>
    </ServicesContext>
  );
}
