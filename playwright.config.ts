import { defineConfig } from "@playwright/test";

// Workers inherit this, so that runs at the same time keep to their own folders.
process.env.BROWSER_RESULTS ??= `test-results/${process.pid}`;

export default defineConfig({
  testDir: "test/browser",
  testMatch: "*.spec.ts",
  outputDir: process.env.BROWSER_RESULTS,
  globalSetup: "./test/browser/support/prepareRun.ts",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH,
      args: [
        "--disable-gpu",
        "--disable-quic",
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-sync",
      ],
    },
  },
});
