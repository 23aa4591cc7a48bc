import "tsx/cjs";
import type { ConfigContext, ExpoConfig } from "expo/config";
import appConfig from "../apps/windowsill/app.config";

export default function devConfig(context: ConfigContext): ExpoConfig {
  const app = appConfig(context);
  // Crash reports strip each error's message, which a developer needs to read.
  return { ...app, slug: "windowsill-dev", extra: { ...app.extra, crashReports: false } };
}
