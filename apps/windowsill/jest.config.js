const path = require("node:path");

const root = path.join(__dirname, "../..");
// These are published as untranspiled source, or as ES modules only.
const untranspiled = [
  "@?react-native",
  "@?expo",
  "standard-navigation",
  "@notifee",
  "lucide-react-native",
  "emoji-regex",
];

function project(platform, otherPlatform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babel = {
    presets: ["babel-preset-expo"],
    caller: { name: "metro", bundler: "jest", platform },
  };
  return {
    ...preset,
    rootDir: root,
    roots: ["<rootDir>/apps/windowsill/src", "<rootDir>/test/phone"],
    testMatch: ["**/*.test.tsx"],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.tsx$`],
    transform: {
      ...preset.transform,
      "\\.[jt]sx?$": ["babel-jest", babel],
      "\\.mjs$": ["babel-jest", babel],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiled.join("|")})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ["<rootDir>/test/phone/nativeModules.ts"],
  };
}

module.exports = {
  projects: [project("ios", "android"), project("android", "ios")],
  testTimeout: 120_000,
};
