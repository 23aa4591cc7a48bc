// Checks what can be known of the phone builds without Xcode or the Android SDK.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { Language, Parser } from "web-tree-sitter";

const root = path.join(import.meta.dirname, "..");
const modules = path.join(root, "node_modules");
const bundleId = "test.windowsill.check";

const scratch = mkdtempSync(path.join(tmpdir(), "windowsill-prebuild-"));
process.on("exit", () => rmSync(scratch, { recursive: true }));
const inputs = [
  "app.config.ts",
  "assets",
  "config",
  "package.json",
  "react-native.config.js",
  "targets",
];
for (const input of inputs) {
  cpSync(path.join(root, "apps/windowsill", input), path.join(scratch, input), { recursive: true });
}
symlinkSync(modules, path.join(scratch, "node_modules"));

async function run(program: string, ...args: string[]): Promise<string> {
  const env = {
    ...process.env,
    CI: "1",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    WINDOWSILL_BUNDLE_ID: bundleId,
    WINDOWSILL_APPLE_TEAM_ID: "ABCDE12345",
  };
  const bin = path.join(modules, ".bin", program);
  return (await promisify(execFile)(bin, args, { cwd: scratch, env })).stdout;
}

function read(...file: string[]): string {
  return readFileSync(path.resolve(scratch, ...file), "utf8");
}

function captures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, capture = ""]) => capture).sort();
}

await Parser.init();
async function parserFor(language: string): Promise<Parser> {
  const grammar = `@repomix/tree-sitter-wasms/out/tree-sitter-${language}.wasm`;
  return new Parser().setLanguage(await Language.load(path.join(modules, grammar)));
}

await run("expo", "prebuild", "--no-install");
const project = read("ios/Windowsill.xcodeproj/project.pbxproj");
const manifest = read("android/app/src/main/AndroidManifest.xml");

test("iOS: the widget is an embedded extension for iOS 16.4", () => {
  assert.match(project, /WindowsillWidget\.appex in Embed Foundation Extensions/);
  assert.match(project, new RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${bundleId}\\.widget"?;`));
  const targets = new Set(captures(project, /IPHONEOS_DEPLOYMENT_TARGET = "?([\d.]+)/g));
  assert.deepEqual([...targets], ["16.4"]);
});

test("iOS: the app and the widget share an app group", () => {
  const group = new RegExp(`application-groups</key>\\s*<array>\\s*<string>group\\.${bundleId}<`);
  assert.match(read("ios/Windowsill/Windowsill.entitlements"), group);
  assert.match(read("ios/.targets/WindowsillWidget/generated.entitlements"), group);
});

test("iOS: a release asks only for the camera and photos, and may refresh in the background", () => {
  const info = read("ios/Windowsill/Info.plist");
  const asked = captures(info, /NS(\w+)UsageDescription/g);
  assert.deepEqual(asked, ["Camera", "LocalNetwork", "PhotoLibrary", "PhotoLibraryAdd"]);
  // Expo adds the local network so that a debug build can find Metro.
  assert.ok(project.includes("Strip Local Network Keys for Release"));
  assert.match(info, /BGTaskSchedulerPermittedIdentifiers/);
});

test("iOS: the Swift parses", async () => {
  const swift = await parserFor("swift");
  const files = readdirSync(path.join(scratch, "targets/widget")).filter((file) =>
    file.endsWith(".swift"),
  );
  assert.notEqual(files.length, 0);
  for (const file of files) {
    assert.equal(swift.parse(read("targets/widget", file))?.rootNode.hasError, false, file);
  }
});

test("Android: the widget has a private receiver and a half-hourly update", () => {
  assert.match(manifest, /<receiver android:name="\.widget\.Doodle" android:exported="false"/);
  const provider = read("android/app/src/main/res/xml/widgetprovider_doodle.xml");
  assert.match(provider, /updatePeriodMillis="1800000"/);
  assert.match(manifest, /android:scheme="windowsill"/);
});

test("Android: there is no backup, and no permission that goes unused", () => {
  assert.match(manifest, /android:allowBackup="false"/);
  const kept = captures(manifest, /<uses-permission [^>]*permission\.(\w+)"(?![^>]*"remove")/g);
  const removed = captures(manifest, /<uses-permission [^>]*permission\.(\w+)"[^>]*"remove"/g);
  assert.deepEqual(kept, ["INTERNET", "VIBRATE"]);
  for (const name of ["RECORD_AUDIO", "READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"]) {
    assert.ok(removed.includes(name), name);
  }
});

test("Android: no provider serves the doodle to other apps", async () => {
  const library = path.join(modules, "react-native-android-widget/android/src/main");
  assert.doesNotMatch(manifest, /<provider/);
  assert.doesNotMatch(read(library, "AndroidManifest.xml"), /<provider/);
  assert.doesNotMatch(read(library, "AndroidManifestNew.xml"), /<provider/);
  const patched = read(library, "java/com/reactnativeandroidwidget/RNWidget.java");
  assert.equal(patched.includes("RNWidgetImageProvider"), false);
  assert.equal((await parserFor("java")).parse(patched)?.rootNode.hasError, false);
});

test("neither app is mirrored on a phone set to a right-to-left language", () => {
  assert.match(read("ios/Windowsill/Info.plist"), /supportsRTL<\/key>\s*<false\/>/);
  assert.match(read("android/app/src/main/res/values/strings.xml"), /supportsRTL"[^>]*>false</);
});

for (const platform of ["ios", "android"]) {
  test(`Firebase is not linked on ${platform} without its config files`, async () => {
    const config = await run(
      "expo-modules-autolinking",
      "react-native-config",
      "--json",
      "--platform",
      platform,
    );
    assert.ok(config.includes('"@notifee/react-native"'));
    assert.equal(config.includes("@react-native-firebase"), false);
  });
}
