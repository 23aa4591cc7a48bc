import { ExpoRoot } from "expo-router";
import Head from "expo-router/head";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";
import type { AppServices } from "../ports/services";
import { AppProviders } from "./AppProviders";
// Loaded now, so that the system has answered before the first screen is drawn.
import "../ui/useReducedMotion";

void preventAutoHideAsync();

const routes = require.context("../../app", true, /\.tsx$/);

/** The whole app. An entry point decides which services it gets. */
export function Windowsill({ services }: { services: AppServices }): ReactElement {
  return (
    <AppProviders services={services}>
      <Head.Provider>
        <ExpoRoot context={routes} />
      </Head.Provider>
    </AppProviders>
  );
}
