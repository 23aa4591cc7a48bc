import "tsx/cjs";
import type { ConfigContext, ExpoConfig } from "expo/config";
import appConfig from "../apps/windowsill/app.config";

export default function devConfig(context: ConfigContext): ExpoConfig {
  return { ...appConfig(context), slug: "windowsill-dev" };
}
