import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps,packages,dev,test}/**/*.test.ts"],
    globalSetup: "test/support/templateDatabase.ts",
    setupFiles: "test/support/seedProperties.ts",
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
