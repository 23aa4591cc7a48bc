import path from "node:path";
import type { ConfigContext, ExpoConfig } from "expo/config";

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // Relative to the project being built, which may be one that extends this config.
  const local = (file: string): string =>
    `./${path.relative(projectRoot, path.resolve(__dirname, file))}`;

  return {
    name: "Windowsill",
    slug: "windowsill",
    version: "1.0.0",
    scheme: "windowsill",
    userInterfaceStyle: "automatic",
    icon: local("assets/icon.png"),
    web: { output: "single" },
    plugins: ["expo-router"],
    extra: { apiUrl: process.env.WINDOWSILL_API_URL },
  };
}
