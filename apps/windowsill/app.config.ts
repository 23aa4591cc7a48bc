import path from "node:path";
import type { ConfigContext, ExpoConfig } from "expo/config";
import type { Widget } from "react-native-android-widget";
import firebase from "./config/firebase";

const bundleId = process.env.WINDOWSILL_BUNDLE_ID ?? "com.example.windowsill";
const appGroup = `group.${bundleId}`;
const paper = { light: "#FBF6EE", dark: "#1B1820" };
const wax = "#B23F33";

const androidWidget: Widget = {
  name: "Doodle",
  label: "Doodle",
  description: "Your partner’s latest drawing. Tap it to draw back.",
  minWidth: "110dp",
  minHeight: "110dp",
  targetCellWidth: 2,
  targetCellHeight: 2,
  maxResizeWidth: "320dp",
  maxResizeHeight: "320dp",
  resizeMode: "horizontal|vertical",
  updatePeriodMillis: 30 * 60 * 1000,
};

/** Expo's template, the file libraries and notifee declare these, and the app uses none. */
const unusedPermissions = [
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  "SCHEDULE_EXACT_ALARM",
  "USE_FULL_SCREEN_INTENT",
  "FOREGROUND_SERVICE_DATA_SYNC",
].map((name) => `android.permission.${name}`);

const buildProperties = {
  android: {
    // Before Android 10, taking a photo needs the storage permission too.
    minSdkVersion: 29,
    extraMavenRepos: [
      path.join(require.resolve("@notifee/react-native/package.json"), "../android/libs"),
    ],
  },
  ios: firebase.configured ? { useFrameworks: "dynamic" } : {},
};

const pickerPermissions = {
  cameraPermission: "Windowsill uses the camera when you take a photo for your partner.",
  photosPermission: "Windowsill opens your photos when you choose one for your partner.",
  microphonePermission: false,
};

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // Relative to the project being built, which may be one that extends this config.
  const local = (file: string): string =>
    `./${path.relative(projectRoot, path.resolve(__dirname, file))}`;
  const ifFirebase = (file: string): string | undefined =>
    firebase.configured ? local(file) : undefined;

  return {
    name: "Windowsill",
    slug: "windowsill",
    description: "A small, private place for two.",
    version: "1.0.0",
    scheme: "windowsill",
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: local("assets/icon.png"),
    ios: {
      bundleIdentifier: bundleId,
      appleTeamId: process.env.WINDOWSILL_APPLE_TEAM_ID,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // The share sheet's Save Image needs it.
        NSPhotoLibraryAddUsageDescription: "Windowsill adds a picture when you choose to save it.",
      },
      entitlements: { "com.apple.security.application-groups": [appGroup] },
      googleServicesFile: ifFirebase(firebase.files.ios),
    },
    android: {
      package: bundleId,
      allowBackup: false,
      blockedPermissions: unusedPermissions,
      googleServicesFile: ifFirebase(firebase.files.android),
      adaptiveIcon: {
        foregroundImage: local("assets/adaptive-icon.png"),
        monochromeImage: local("assets/adaptive-icon-monochrome.png"),
        backgroundColor: wax,
      },
    },
    web: { output: "single", lang: "en-GB", favicon: local("assets/favicon.png") },
    plugins: [
      ["expo-router", { sitemap: false }],
      "expo-apple-authentication",
      "expo-background-task",
      ["expo-build-properties", buildProperties],
      ["expo-image-picker", pickerPermissions],
      // The words are English. Mirrored, an invite code would read backwards.
      ["expo-localization", { supportsRTL: false }],
      // Its rules also keep files and databases out of a phone-to-phone transfer.
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        {
          image: local("assets/splash.png"),
          imageWidth: 180,
          backgroundColor: paper.light,
          dark: { image: local("assets/splash-dark.png"), backgroundColor: paper.dark },
        },
      ],
      local("config/withNotificationIcon.js"),
      ["react-native-android-widget", { widgets: [androidWidget] }],
      ["@bacons/apple-targets", { root: local("targets") }],
      ...(firebase.configured ? firebase.packages : []),
    ],
    extra: {
      apiUrl: process.env.WINDOWSILL_API_URL?.replace(/\/+$/, ""),
      appGroup,
      crashReports: firebase.configured,
    },
  };
}
