const { existsSync } = require("node:fs");
const path = require("node:path");

const files = { android: "google-services.json", ios: "GoogleService-Info.plist" };
const missing = Object.values(files).filter(
  (file) => !existsSync(path.join(__dirname, "..", file)),
);
if (missing.length === 1) {
  throw new Error(
    `Crash reports need both of Firebase’s files. Add apps/windowsill/${missing[0]}.`,
  );
}

module.exports = {
  files,
  configured: missing.length === 0,
  packages: ["@react-native-firebase/app", "@react-native-firebase/crashlytics"],
};
